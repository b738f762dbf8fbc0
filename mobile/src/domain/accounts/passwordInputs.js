import fieldLimits from '../../api/fieldLimits.json';
import { createTextParser } from '../fieldParsers';

const LIMITS = fieldLimits.SetPasswordInput;

export const MIN_PASSWORD_LENGTH = LIMITS.password.minLength;

const parseCodeText = createTextParser({
  ...LIMITS.code,
  requiredMessage: 'Enter the code from your email.',
});

/** Accepts the code or the whole link that contains it. The server ignores case and separators. */
export const parseCodeInput = input =>
  parseCodeText(input.match(/[?&]code=([\w-]+)/)?.[1] ?? input);

export const parseNewPassword = password => {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return { error: `Use at least ${MIN_PASSWORD_LENGTH} characters.` };
  }
  // The server's maximum counts UTF-8 bytes.
  const { maxLength } = LIMITS.password;
  return new global.TextEncoder().encode(password).length > maxLength
    ? { error: `Use at most ${maxLength} characters. Accents and emoji count as several.` }
    : { value: password };
};
