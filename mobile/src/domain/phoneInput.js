import { createTextParser } from './fieldParsers';

// A number copied from the phone's contacts carries invisible text direction marks.
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const SEPARATOR_PATTERN = /[\s()./\u2010-\u2015-]/g;
const NUMBER_PATTERN = /^\+?\d{5,17}$/;

/** An optional phone number. It keeps the grouping that the user typed. */
export const createPhoneParser = limits => input => {
  const result = createTextParser(limits)(input?.replace(DIRECTION_MARK_PATTERN, ''));
  return result.value && !NUMBER_PATTERN.test(result.value.replace(SEPARATOR_PATTERN, ''))
    ? { error: 'Enter a phone number, like +44 7700 900123.' }
    : result;
};
