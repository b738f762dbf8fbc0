import { StatusBadge } from '../../../components';

const BADGES = {
  connect: { label: 'Connecting', tone: 'primary' },
  sync: { label: 'Syncing', tone: 'primary' },
  disconnect: { label: 'Disconnecting' },
  connected: { label: 'Connected', tone: 'success' },
  expired: { label: 'Expired', tone: 'danger' },
};

const ConnectionBadge = ({ link, operation }) => {
  const badge = link.isConfigured && BADGES[operation ?? link.status];
  return badge ? <StatusBadge {...badge} /> : null;
};

export default ConnectionBadge;
