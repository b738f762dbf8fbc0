import { useNavigation } from '@react-navigation/native';

import { IconTile, LinkButton, ListRow, RowGroup, SectionHeading } from '../../../components';
import { useToastQueue } from '../../../src/context/ToastQueueContext';
import { getEffectiveStatus } from '../../../src/domain/membership';
import { useAccountActions } from '../../../src/hooks/accounts/useAccountActions';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { useClubToday } from '../../../src/hooks/useToday';
import { formatFullDate } from '../../../src/utils/dates';
import MembershipBadge from '../../shared/account/MembershipBadge';

const ROTATION_CONFIRMATION = {
  title: 'Replace the pass code?',
  message:
    'The current QR code stops working at once. Their app gets the new one when it’s next online.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

const MembershipSection = ({ account: { id, membership } }) => {
  const navigation = useNavigation();
  const today = useClubToday();
  const { enqueueToast } = useToastQueue();
  const { rotatePassCode } = useAccountActions();
  const rotation = useAsyncAction({
    action: async () => {
      await rotatePassCode(id);
      enqueueToast({ tone: 'success', title: 'Pass code replaced' });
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
      <RowGroup>
        <ListRow
          leading={<IconTile icon="card" />}
          title={membership.planName}
          subtitle="Plan"
          trailing={<MembershipBadge status={getEffectiveStatus(membership, today)} />}
        />
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={membership.endDate ? `Until ${formatFullDate(membership.endDate)}` : 'No end date'}
          subtitle={`From ${formatFullDate(membership.startDate)}`}
        />
        <ListRow
          leading={<IconTile icon="qr-code" />}
          title="Pass code"
          subtitle="If it’s lost or shared"
          control={
            <LinkButton
              label="Replace"
              accessibilityLabel="Replace pass code"
              isDisabled={rotation.isRunning}
              onPress={rotation.run}
            />
          }
        />
      </RowGroup>
    </>
  );
};

export default MembershipSection;
