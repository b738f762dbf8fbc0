import fieldLimits from '../../api/fieldLimits.json';
import { createTextParser } from '../fieldParsers';
import { createPhoneParser } from '../phoneInput';

const LIMITS = fieldLimits.ProfileInput;

export const PROFILE_PARSERS = {
  name: createTextParser({ ...LIMITS.name, requiredMessage: 'Enter your name.' }),
  phone: createPhoneParser(LIMITS.phone),
  emergencyContact: createTextParser(LIMITS.emergencyContact),
};
