import { useNavigation } from '@react-navigation/native';

import { IconTile, LinkButton, ListRow, SectionHeading } from '../../../components';
import { useToastQueue } from '../../../src/context/ToastQueueContext';
import { useAccountActions } from '../../../src/hooks/accounts/useAccountActions';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import MembershipDetails from '../../shared/account/MembershipDetails';
import CoachAssignmentRow from './CoachAssignmentRow';

const ROTATION_CONFIRMATION = {
  title: 'Replace the pass code?',
  message:
    'The current QR code stops working at once. Their app gets the new one when it’s next online.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

const MembershipSection = ({ account: { id, membership, coach } }) => {
  const navigation = useNavigation();
  const { enqueueToast } = useToastQueue();
  const { rotatePassCode } = useAccountActions();
  const rotateAction = useAsyncAction({
    action: async () => {
      await rotatePassCode(id);
      enqueueToast({ title: 'Pass code replaced' });
    },
    confirmation: ROTATION_CONFIRMATION,
    failureTitle: 'Couldn’t replace the pass code',
  });

  return (
    <>
      <SectionHeading
        title="Membership"
        action={{
          label: 'Edit',
          accessibilityLabel: 'Edit membership',
          onPress: () => navigation.navigate('MembershipForm', { userId: id, membership }),
        }}
      />
      <MembershipDetails membership={membership}>
        <CoachAssignmentRow accountId={id} coach={coach} />
        <ListRow
          leading={<IconTile icon="qr-code" />}
          title="Pass code"
          subtitle="If it’s lost or shared"
          control={
            <LinkButton
              label="Replace"
              accessibilityLabel="Replace pass code"
              isDisabled={rotateAction.isRunning}
              onPress={rotateAction.run}
            />
          }
        />
      </MembershipDetails>
    </>
  );
};

export default MembershipSection;
