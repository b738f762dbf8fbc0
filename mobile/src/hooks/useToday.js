import { toDateKey } from '../utils/dates';
import { useCurrentTime } from './useCurrentTime';
import { useCurrentUser } from './useCurrentUser';

const DATE_CHECK_INTERVAL_MS = 30_000;

/** The phone's date as `YYYY-MM-DD`. It rolls over at midnight. */
export const useToday = () => toDateKey(useCurrentTime(DATE_CHECK_INTERVAL_MS));

/** The date in the club's time zone, which decides when a membership ends. */
export const useClubToday = () => {
  const { timeZone } = useCurrentUser().club;
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(useCurrentTime(DATE_CHECK_INTERVAL_MS)).split('/');
  return `${year}-${month}-${day}`;
};
