import { useNavigation } from '@react-navigation/native';

import { InlineNotice } from '../../../components';
import { useToastQueue } from '../../../src/context/ToastQueueContext';
import { useAccountActions } from '../../../src/hooks/accounts/useAccountActions';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { formatDayInline } from '../../../src/utils/dates';
import { ACCOUNT_ERROR_MESSAGES } from './accountErrorMessages';

const FAILURE_TITLE = 'Couldn’t send the invitation';

const NOTICES = {
  sent: { tone: 'primary', icon: 'mail', title: 'Invitation sent' },
  expired: { tone: 'neutral', icon: 'time', title: 'Invitation expired' },
  unsent: { tone: 'danger', icon: 'alert-circle', title: 'Invitation not sent' },
};

const InvitationNotice = ({ account: { id, email, invitation } }) => {
  const navigation = useNavigation();
  const { enqueueToast } = useToastQueue();
  const { resendInvitation } = useAccountActions();
  const resendAction = useAsyncAction({
    action: async () => {
      const isSent = await resendInvitation(id);
      enqueueToast(
        isSent
          ? {
              tone: 'success',
              title: 'New invitation sent',
              message: 'Earlier links no longer work.',
            }
          : { tone: 'danger', title: FAILURE_TITLE, message: 'Check the address and try again.' },
      );
    },
    failureTitle: FAILURE_TITLE,
    errorMessages: ACCOUNT_ERROR_MESSAGES,
  });

  return (
    <InlineNotice
      {...NOTICES[invitation.status]}
      message={
        invitation.sentAt
          ? `Sent ${formatDayInline(invitation.sentAt)} to ${email}. They haven’t set a password yet.`
          : `The email to ${email} didn’t go out. Check the address and resend it.`
      }
      actions={[
        {
          label: resendAction.isRunning ? 'Sending…' : 'Resend',
          isDisabled: resendAction.isRunning,
          onPress: resendAction.run,
        },
        {
          label: 'Change email',
          onPress: () => navigation.navigate('InvitationEmail', { userId: id, email }),
        },
      ]}
    />
  );
};

export default InvitationNotice;
