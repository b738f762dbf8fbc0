import { useState } from 'react';

import { LinkButton } from '../../../components';
import { useAccountActions } from '../../../src/hooks/accounts/useAccountActions';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import CoachRow from '../../shared/account/CoachRow';
import CoachPickerSheet from './CoachPickerSheet';

const CoachAssignmentRow = ({ accountId, coach }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { assignCoach } = useAccountActions();
  const assignAction = useAsyncAction({
    action: coachId => assignCoach(accountId, coachId),
    failureTitle: 'Couldn’t change the coach',
    errorMessages: { invalid_input: 'That coach is no longer active.' },
  });
  const actionLabel = coach ? 'Change' : 'Assign';

  return (
    <>
      <CoachRow
        coach={coach}
        control={
          <LinkButton
            label={assignAction.isRunning ? 'Saving…' : actionLabel}
            accessibilityLabel={`${actionLabel} coach`}
            isDisabled={assignAction.isRunning}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <CoachPickerSheet
          selectedId={coach?.id}
          onSelect={assignAction.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default CoachAssignmentRow;
