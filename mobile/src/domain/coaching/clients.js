import moment from 'moment';

import { formatDayInline } from '../../utils/dates';
import { getLogTitle } from '../workouts/logs';

const INACTIVE_DAY_COUNT = 7;

const countInactiveDays = ({ lastWorkoutAt, createdAt }) =>
  moment()
    .startOf('day')
    .diff(moment(lastWorkoutAt ?? createdAt).startOf('day'), 'days');

/** Returns the `{label, tone}` of the reason why `client` needs the coach's attention, or null. */
export const getClientAlert = client => {
  if (client.missedCount > 0) {
    return { label: `${client.missedCount} missed`, tone: 'danger' };
  }
  if (client.planCount === 0) {
    return { label: 'No plan', tone: 'neutral' };
  }
  if (!client.lastWorkoutAt) {
    return { label: 'Not started', tone: 'neutral' };
  }
  return countInactiveDays(client) > INACTIVE_DAY_COUNT
    ? { label: 'Inactive', tone: 'neutral' }
    : null;
};

export const describeLastActivity = client => {
  if (!client.lastWorkoutAt) {
    return `Joined ${formatDayInline(client.createdAt)}`;
  }
  const dayCount = countInactiveDays(client);
  return dayCount > INACTIVE_DAY_COUNT
    ? `Last trained ${dayCount} days ago`
    : `${getLogTitle({ title: client.lastWorkoutTitle })} · ${formatDayInline(client.lastWorkoutAt)}`;
};

/** Splits `clients` into those with an alert, most missed first, and the others, latest workout first. */
export const groupClients = clients => ({
  flagged: clients
    .filter(getClientAlert)
    .sort((left, right) => right.missedCount - left.missedCount),
  active: clients
    .filter(client => !getClientAlert(client))
    .sort((left, right) => Date.parse(right.lastWorkoutAt) - Date.parse(left.lastWorkoutAt)),
});
