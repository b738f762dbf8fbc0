import { useState } from 'react';

import {
  AppHeader,
  AppText,
  ChipGroup,
  Column,
  EmptyState,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { describePlanItems } from '../../../src/domain/coaching/plans';
import { usePlanAssignments } from '../../../src/hooks/coaching/usePlanAssignments';
import PlanDayActions from './PlanDayActions';
import PlanItemList from './PlanItemList';

const AssignedPlanScreen = ({ navigation, route }) => {
  const { userId } = useSession();
  const { planId, memberId = userId } = route.params;
  const assignmentsQuery = usePlanAssignments(memberId);
  const [selectedDayIndex, setSelectedDayIndex] = useState(route.params.dayIndex);
  const plan = assignmentsQuery.data?.find(assignment => assignment.planId === planId)?.plan;
  const day = plan?.days.find(({ dayIndex }) => dayIndex === selectedDayIndex) ?? plan?.days[0];

  const renderPlan = () => (
    <ScrollContent onRefresh={assignmentsQuery.refetch}>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {plan.name}
        </AppText>
        {plan.description ? <AppText color="textSubtle">{plan.description}</AppText> : null}
      </Column>
      <ChipGroup
        isScrollable
        label="Day"
        options={plan.days.map(({ dayIndex, title }) => ({ value: dayIndex, label: title }))}
        value={day.dayIndex}
        onChange={setSelectedDayIndex}
      />
      <AppText variant="label" color="textSubtle">
        {describePlanItems(day.items)}
      </AppText>
      <PlanItemList memberId={memberId} items={day.items} />
    </ScrollContent>
  );

  const renderUnassignedState = () => (
    <EmptyState
      icon="reader-outline"
      tone="neutral"
      title="No longer assigned"
      message="This plan was taken off the list. Its logged workouts are still in the history."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );

  return (
    <ScreenLayout
      header={<AppHeader title="Plan" />}
      footer={day && memberId === userId && <PlanDayActions planId={planId} day={day} />}
    >
      <QueryBoundary query={assignmentsQuery} subject="this plan" skeleton={{ cardHeights: [96] }}>
        {plan ? renderPlan : renderUnassignedState}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default AssignedPlanScreen;
