import moment from 'moment';

import { formatDayInline, formatShortDate } from '../../utils/dates';
import { preventLineBreaks } from '../../utils/text';

const COUNTDOWN_DAY_COUNT = 14;

export const ROLE_LABELS = { member: 'Member', coach: 'Coach', staff: 'Staff' };

const formatMembershipEnd = (endDate, today) => {
  if (endDate === null) {
    return 'no end date';
  }
  const dayCount = moment.utc(endDate).diff(moment.utc(today), 'days');
  if (dayCount < 0) {
    return `ended ${formatShortDate(endDate)}`;
  }
  if (dayCount > COUNTDOWN_DAY_COUNT) {
    return `to ${formatShortDate(endDate)}`;
  }
  return `ends ${['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`}`;
};

/** "Monthly · ends in 4 days" */
export const formatMembershipSummary = ({ planName, endDate }, today) =>
  `${planName} · ${preventLineBreaks(formatMembershipEnd(endDate, today))}`;

export const formatAccountSummary = ({ role, isActive, membership, invitation }, today) => {
  if (isActive && invitation) {
    return invitation.sentAt
      ? `Invited ${formatDayInline(invitation.sentAt)}`
      : 'Resend the invitation';
  }
  return membership ? formatMembershipSummary(membership, today) : ROLE_LABELS[role];
};
