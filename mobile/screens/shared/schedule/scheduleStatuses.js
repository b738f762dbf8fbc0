/** The presentation of each status of a scheduled workout. */
export const SCHEDULE_STATUSES = {
  planned: { label: 'Planned', icon: 'barbell', tone: 'primary' },
  done: { label: 'Done', icon: 'checkmark', tone: 'success' },
  missed: { label: 'Missed', icon: 'close', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'remove', tone: 'neutral' },
};
