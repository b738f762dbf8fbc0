import { useState } from 'react';

import { IconTile, LinkButton, ListRow, RowGroup, SectionHeading } from '../../../components';
import { useAccountActions } from '../../../src/hooks/accounts/useAccountActions';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import UserPhoto from '../../shared/images/UserPhoto';
import CoachPickerSheet from './CoachPickerSheet';

const CoachSection = ({ account: { id, coach } }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { assignCoach } = useAccountActions();
  const assignment = useAsyncAction({
    action: coachId => assignCoach(id, coachId),
    failureTitle: 'Couldn’t change the coach',
    errorMessages: { invalid_input: 'That coach is no longer active.' },
  });
  const actionLabel = coach ? 'Change' : 'Assign';

  return (
    <>
      <SectionHeading title="Coach" />
      <RowGroup>
        <ListRow
          leading={coach ? <UserPhoto user={coach} /> : <IconTile icon="person" tone="neutral" />}
          title={coach?.name ?? 'No coach assigned'}
          control={
            <LinkButton
              label={assignment.isRunning ? 'Saving…' : actionLabel}
              accessibilityLabel={`${actionLabel} coach`}
              isDisabled={assignment.isRunning}
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
      </RowGroup>
      {isPickerOpen && (
        <CoachPickerSheet
          selectedId={coach?.id}
          onSelect={assignment.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default CoachSection;
