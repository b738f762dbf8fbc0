import { formatNumber } from '../utils/numbers';
import { parseDecimalInput } from './numberInput';

/**
 * A field parser turns a field's input into `{value}` or `{error}`. The limits come from the
 * server's declarations: spread an entry of `fieldLimits.json` into the options.
 */

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Without `requiredMessage` the field is optional, and blank input parses to null. */
export const createTextParser =
  ({ maxLength = Infinity, requiredMessage }) =>
  input => {
    const text = (input ?? '').trim();
    if (text === '') {
      return requiredMessage ? { error: requiredMessage } : { value: null };
    }
    const characterCount = [...text].length;
    return characterCount > maxLength
      ? {
          error: `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(characterCount)}.`,
        }
      : { value: text };
  };

/** `noun` and `unit` complete the message, as in "Enter a weight between 0 and 1000 kg." */
export const createNumberParser =
  ({ noun, unit, minimum, maximum, isInteger = false, isOptional = false }) =>
  input => {
    const { value, error } = parseDecimalInput(input, { isInteger });
    if (error) {
      return { error };
    }
    const isValid = value === null ? isOptional : value >= minimum && value <= maximum;
    return isValid
      ? { value }
      : { error: `Enter ${noun} between ${minimum} and ${unit ? `${maximum} ${unit}` : maximum}.` };
  };

/** Requires a value and passes it on unchanged; for passwords, choices and dates. */
export const createRequiredParser = requiredMessage => input =>
  (input ?? '') === '' ? { error: requiredMessage } : { value: input };

export const parseEmailInput = input => {
  const email = input.trim().toLowerCase();
  return EMAIL_PATTERN.test(email)
    ? { value: email }
    : { error: 'Enter an email address, like name@example.com.' };
};

/** Applies `parsers` by field name. Inputs without a parser pass through unchanged. */
export const parseFields = (inputs, parsers) => {
  const values = { ...inputs };
  const errors = {};
  for (const [name, parseInput] of Object.entries(parsers)) {
    const { value, error } = parseInput(inputs[name], inputs);
    if (error) {
      errors[name] = error;
    } else {
      values[name] = value;
    }
  }
  return { values, errors, isValid: Object.keys(errors).length === 0 };
};
