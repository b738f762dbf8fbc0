import { useNavigation } from '@react-navigation/native';

import { AppText, Column, EmptyState, QueryBoundary, RecordList } from '../../../components';
import { usePlanAssignments } from '../../../src/hooks/coaching/usePlanAssignments';
import { useCurrentUser } from '../../../src/hooks/useCurrentUser';
import { formatDayInline } from '../../../src/utils/dates';
import PlanDayRows from './PlanDayRows';

const AssignedPlanList = ({ onStartWorkout }) => {
  const navigation = useNavigation();
  const { id, coach } = useCurrentUser();
  const assignmentsQuery = usePlanAssignments(id);

  const renderAssignment = ({ plan, startDate }) => (
    <Column gap="md">
      <Column gap="xs">
        <AppText variant="label" color="textSubtle">
          Assigned {formatDayInline(startDate)}
        </AppText>
        <AppText variant="heading" role="heading">
          {plan.name}
        </AppText>
        {plan.description ? (
          <AppText color="textSubtle" numberOfLines={3}>
            {plan.description}
          </AppText>
        ) : null}
      </Column>
      <PlanDayRows
        plan={plan}
        onSelect={({ dayIndex }) =>
          navigation.navigate('AssignedPlan', { planId: plan.id, dayIndex })
        }
      />
    </Column>
  );

  return (
    <QueryBoundary query={assignmentsQuery} subject="your plans" skeleton={{ rowCount: 3 }}>
      {assignments => (
        <RecordList
          isGrouped={false}
          query={assignmentsQuery}
          items={assignments}
          renderItem={renderAssignment}
          emptyState={
            <EmptyState
              icon="reader-outline"
              title="No plan yet"
              message={`Plans from ${coach?.name ?? 'a coach'} appear here. Until then, train your own way.`}
              action={{ label: 'Start a workout', icon: 'play', onPress: onStartWorkout }}
            />
          }
        />
      )}
    </QueryBoundary>
  );
};

export default AssignedPlanList;
