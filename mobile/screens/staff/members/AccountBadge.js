import { StatusBadge } from '../../../components';
import { getEffectiveStatus } from '../../../src/domain/membership';
import MembershipBadge from '../../shared/account/MembershipBadge';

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
  return <MembershipBadge status={membership ? getEffectiveStatus(membership, today) : 'active'} />;
};

export default AccountBadge;
