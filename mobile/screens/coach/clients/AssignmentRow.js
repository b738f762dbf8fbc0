import { useNavigation } from '@react-navigation/native';

import { IconButton, IconTile, ListRow } from '../../../components';
import { useAssignmentWrites } from '../../../src/hooks/coaching/usePlanAssignments';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { formatDayInline } from '../../../src/utils/dates';
import { formatCount } from '../../../src/utils/numbers';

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

export default AssignmentRow;
