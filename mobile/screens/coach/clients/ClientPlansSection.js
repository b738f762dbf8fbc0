import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  IconButton,
  IconTile,
  ListRow,
  QueryBoundary,
  RowGroup,
  SectionHeading,
} from '../../../components';
import {
  useAssignmentWrites,
  usePlanAssignments,
} from '../../../src/hooks/coaching/usePlanAssignments';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { formatDayInline } from '../../../src/utils/dates';
import { formatCount } from '../../../src/utils/numbers';
import PlanPickerSheet from './PlanPickerSheet';

const AssignmentRow = ({ client, assignment: { id, plan, startDate } }) => {
  const navigation = useNavigation();
  const { unassignPlan } = useAssignmentWrites(client.id);
  const unassignAction = useAsyncAction({
    confirmation: {
      title: `Unassign ${plan.name}?`,
      message: `${client.name} keeps every logged workout. Scheduled days become free workouts.`,
      confirmLabel: 'Unassign',
      isDestructive: true,
    },
    failureTitle: 'Couldn’t unassign the plan',
    action: () => unassignPlan(id),
  });

  return (
    <ListRow
      leading={<IconTile icon="reader" />}
      title={plan.name}
      subtitle={`${formatCount(plan.days.length, 'day')} · since ${formatDayInline(startDate)}`}
      control={
        <IconButton
          icon="remove-circle-outline"
          color="textSubtle"
          label={`Unassign ${plan.name}`}
          isDisabled={unassignAction.isRunning}
          onPress={unassignAction.run}
        />
      }
      onPress={() => navigation.navigate('AssignedPlan', { memberId: client.id, planId: plan.id })}
    />
  );
};

const ClientPlansSection = ({ client }) => {
  const assignmentsQuery = usePlanAssignments(client.id);
  const { assignPlan } = useAssignmentWrites(client.id);
  const assignAction = useAsyncAction({
    action: assignPlan,
    failureTitle: 'Couldn’t assign the plan',
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      <SectionHeading
        title="Plans"
        action={{ label: 'Assign a plan', isDisabled: assignAction.isRunning, onPress: openPicker }}
      />
      <QueryBoundary
        isInline
        query={assignmentsQuery}
        subject="the plans"
        skeleton={{ rowCount: 1 }}
      >
        {assignments => (
          <RowGroup>
            {assignments.map(assignment => (
              <AssignmentRow key={assignment.id} client={client} assignment={assignment} />
            ))}
            {assignments.length === 0 && (
              <ListRow
                leading={<IconTile icon="reader-outline" tone="neutral" />}
                title="No plan yet"
                subtitle="Choose one from your library."
                onPress={openPicker}
              />
            )}
          </RowGroup>
        )}
      </QueryBoundary>
      {isPickerOpen && (
        <PlanPickerSheet
          excludedIds={assignmentsQuery.data?.map(({ planId }) => planId)}
          onSelect={assignAction.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default ClientPlansSection;
