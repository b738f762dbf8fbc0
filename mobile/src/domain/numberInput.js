const NOT_A_NUMBER = { error: 'Enter a number, using digits only.' };
const NOT_AN_INTEGER = { error: 'Enter a whole number.' };
const AMBIGUOUS = { error: 'Use no thousands separator and at most two decimals.' };

// Integer digits in groups of three, e.g. "2,000", "12 500" or "1.250,5".
const GROUPED_PATTERN = /^(-?[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_PATTERN = /^(-?\d*)(?:[.,](\d*))?$/;
// One separator followed by three digits reads as either a decimal or a thousands separator.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_DECIMAL_COUNT = 2;

const normalizeCharacters = text =>
  text
    .normalize('NFKC')
    .trim()
    // The digit value of an Arabic-Indic or Persian digit is the last hex digit of its code point.
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => digit.charCodeAt(0) % 16)
    .replace('\u066B', '.')
    .replace(/\u2019/g, "'")
    .replace(/^[\u2212\u2013]/, '-');

const splitNumber = text => {
  const grouped = GROUPED_PATTERN.exec(text);
  if (grouped) {
    return { integerPart: grouped[1].replaceAll(grouped[2], ''), decimals: grouped[3] ?? '' };
  }
  const ungrouped = UNGROUPED_PATTERN.exec(text);
  return ungrouped && /\d/.test(text)
    ? { integerPart: ungrouped[1], decimals: ungrouped[2] ?? '' }
    : null;
};

/**
 * Parses a numeric field into `{value}` or `{error}`; a blank field has the value null. Fields hold
 * a prefilled value as a number and typed text as a string, so an unedited value saves unchanged.
 *
 * @param {string | number | null | undefined} input
 */
export const parseDecimalInput = (input, { isInteger = false } = {}) => {
  if (typeof input !== 'string') {
    return { value: input ?? null };
  }
  const text = normalizeCharacters(input);
  if (text === '') {
    return { value: null };
  }
  const parts = splitNumber(text);
  if (!parts) {
    return NOT_A_NUMBER;
  }
  const value = Number(`${parts.integerPart}.${parts.decimals}0`);
  if (isInteger) {
    return Number.isInteger(value) ? { value } : NOT_AN_INTEGER;
  }
  return AMBIGUOUS_PATTERN.test(text) || parts.decimals.length > MAX_DECIMAL_COUNT
    ? AMBIGUOUS
    : { value };
};

/** Returns the text that a numeric field shows for a prefilled number or for typed text. */
export const formatInputValue = input =>
  typeof input === 'number' ? String(Number(input.toFixed(MAX_DECIMAL_COUNT))) : (input ?? '');
