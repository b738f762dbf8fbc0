import fieldLimits from '../../api/fieldLimits.json';

const PASS_CODE_LENGTH = fieldLimits.PassVerificationInput.passCode.maxLength;
const TRAILING_PASS_CODE = new RegExp(`[0-9a-f]{${PASS_CODE_LENGTH}}$`, 'i');

/** Returns the pass code that ends `text`, or null. A scanner appends to what the field contains. */
export const extractPassCode = text => text.trim().match(TRAILING_PASS_CODE)?.[0] ?? null;
