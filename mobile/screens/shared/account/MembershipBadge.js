import { StatusBadge } from '../../../components';

export const MEMBERSHIP_BADGES = {
  active: { label: 'Active', tone: 'success', icon: 'checkmark-circle' },
  frozen: { label: 'Frozen', tone: 'neutral', icon: 'snow' },
  expired: { label: 'Expired', tone: 'danger', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: 'close-circle' },
};

const MembershipBadge = ({ status }) => <StatusBadge {...MEMBERSHIP_BADGES[status]} />;

export default MembershipBadge;
