import moment from 'moment';

const IMPLIED_YEAR_DAYS = 90;

const isYearImplied = date =>
  moment().isSame(date, 'year') || Math.abs(moment().diff(date, 'days')) < IMPLIED_YEAR_DAYS;

/** Returns the local calendar date of `date` (default: now) as `YYYY-MM-DD`. */
export const toDateKey = date => moment(date).format('YYYY-MM-DD');

/** "31 Aug 2027" */
export const formatFullDate = date => moment(date).format('D MMM YYYY');

/** "6 Jan", with the year unless it is implied. */
export const formatShortDate = date =>
  isYearImplied(date) ? moment(date).format('D MMM') : formatFullDate(date);

/** "Sunday 10 January", with the year unless it is implied. */
export const formatLongDate = date =>
  moment(date).format(isYearImplied(date) ? 'dddd D MMMM' : 'dddd D MMMM YYYY');

/** "17:30" */
export const formatTime = date => moment(date).format('HH:mm');

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const getRelativeDayName = date =>
  RELATIVE_DAY_NAMES[moment(date).startOf('day').diff(moment().startOf('day'), 'days')];

/** "Today", "Yesterday", "Tomorrow" or the short date. */
export const formatDay = date => getRelativeDayName(date) ?? formatShortDate(date);

/** `formatDay` for the middle of a sentence: "today" or "6 Jan". */
export const formatDayInline = date =>
  getRelativeDayName(date)?.toLowerCase() ?? formatShortDate(date);

/** "Today 17:30" */
export const formatDateTime = date => `${formatDay(date)} ${formatTime(date)}`;

/** "2:15" or "1:02:15" */
export const formatClockDuration = totalSeconds => {
  const wholeSeconds = Math.round(totalSeconds);
  const hours = Math.floor(wholeSeconds / 3600);
  const time = moment.utc(wholeSeconds * 1000);
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
};

/** "41 min", "1 h" or "1 h 5 min" */
export const formatMinutes = totalMinutes => {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};
