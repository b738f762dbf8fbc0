import fieldLimits from '../../api/fieldLimits.json';
import { createTextParser, parseEmailInput } from '../fieldParsers';
import { MEMBERSHIP_PARSERS } from './membershipInputs';

const restrictToMembers = parseInput => (input, inputs) =>
  inputs.role === 'member' ? parseInput(input, inputs) : { value: null };

export const INVITATION_PARSERS = {
  name: createTextParser({
    ...fieldLimits.AccountInput.name,
    requiredMessage: 'Enter their name.',
  }),
  email: parseEmailInput,
  planName: restrictToMembers(MEMBERSHIP_PARSERS.planName),
  endDate: restrictToMembers(MEMBERSHIP_PARSERS.endDate),
};

export const buildAccountInput = ({ role, name, email, planName, startDate, endDate }) => ({
  role,
  name,
  email,
  membership: role === 'member' ? { planName, startDate, endDate, status: 'active' } : null,
});
