import moment from 'moment';

import { formatDay, formatTime, toDateKey } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

/** "Today", "Yesterday", a weekday within the last week, or the date. */
export const formatMessageDay = (sentAt, today) => {
  const ageDays = moment(today).diff(toDateKey(sentAt), 'days');
  return ageDays > 1 && ageDays < DAYS_PER_WEEK ? moment(sentAt).format('dddd') : formatDay(sentAt);
};

export const formatActivityTime = (sentAt, today) =>
  toDateKey(sentAt) === today ? formatTime(sentAt) : formatMessageDay(sentAt, today);

export const formatThreadPreview = ({ lastMessage, peer }) => {
  if (!lastMessage) {
    return 'No messages yet';
  }
  const content = lastMessage.text?.replace(/\s+/g, ' ') ?? 'Photo';
  if (lastMessage.status === 'failed') {
    return `Not sent: ${content}`;
  }
  return lastMessage.senderId === peer.id ? content : `You: ${content}`;
};
