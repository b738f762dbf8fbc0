import { useState } from 'react';

import { IconTile, ListRow, QueryBoundary, RowGroup, SectionHeading } from '../../../components';
import {
  useAssignmentWrites,
  usePlanAssignments,
} from '../../../src/hooks/coaching/usePlanAssignments';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import AssignmentRow from './AssignmentRow';
import PlanPickerSheet from './PlanPickerSheet';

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
      <QueryBoundary isInline query={assignmentsQuery} subject="plans" skeleton={{ rowCount: 1 }}>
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
