/** Returns the status on the date `today` (`YYYY-MM-DD`): an active membership past its end date is expired. */
export const getEffectiveStatus = ({ status, endDate }, today) =>
  status === 'active' && endDate !== null && endDate < today ? 'expired' : status;
