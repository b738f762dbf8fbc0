import { StatusBadge } from '../../../components';
import { getEffectiveStatus } from '../../../src/domain/membership';
import { MEMBERSHIP_BADGES } from '../../shared/account/MembershipBadge';

const INVITATION_BADGES = {
  sent: { label: 'Invited', icon: 'mail' },
  expired: { label: 'Invite expired', icon: 'time' },
  unsent: { label: 'Not sent', icon: 'alert-circle', tone: 'danger' },
};

const AccountBadge = ({ account: { isActive, invitation, membership }, today }) => {
  if (!isActive) {
    return <StatusBadge label="Deactivated" icon="ban" />;
  }
  if (invitation) {
    return <StatusBadge {...INVITATION_BADGES[invitation.status]} />;
  }
  const status = membership ? getEffectiveStatus(membership, today) : 'active';
  const { label, tone } = MEMBERSHIP_BADGES[status];
  return <StatusBadge label={label} tone={tone} />;
};

export default AccountBadge;
