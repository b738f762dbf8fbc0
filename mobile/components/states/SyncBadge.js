import StatusBadge from '../primitives/StatusBadge';

const BADGES = {
  queued: { label: 'Not synced', icon: 'time-outline', tone: 'neutral' },
  failed: { label: 'Not saved', icon: 'alert-circle', tone: 'danger' },
};

/** Marks a record that is still in the write queue. `syncStatus` is `queued` or `failed`. */
const SyncBadge = ({ syncStatus }) => <StatusBadge {...BADGES[syncStatus]} />;

export default SyncBadge;
