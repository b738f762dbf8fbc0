import fieldLimits from '../../api/fieldLimits.json';
import { createTextParser } from '../fieldParsers';

export const MEMBERSHIP_PARSERS = {
  planName: createTextParser({
    ...fieldLimits.MembershipInput.planName,
    requiredMessage: 'Enter the plan’s name.',
  }),
  endDate: (endDate, { startDate }) =>
    endDate !== null && endDate < startDate
      ? { error: 'Choose an end date on or after the start date.' }
      : { value: endDate },
};
