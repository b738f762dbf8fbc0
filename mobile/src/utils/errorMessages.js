const DEFAULT_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

const COMMON_MESSAGES = {
  network_error: 'We can’t reach the club right now. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  access_denied: 'Your account doesn’t have access to this.',
  not_found: 'This is no longer available. It may have been removed.',
  invalid_input: 'Some details weren’t accepted. Check them and try again.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
};

/**
 * Returns the text that users see for `error`. `errorMessages` adds a feature's own codes; each
 * value is the text, or `{field, message}` for an error that belongs to a form field.
 */
export const getErrorMessage = (error, errorMessages = {}) => {
  const entry = errorMessages[error.code] ?? COMMON_MESSAGES[error.code] ?? DEFAULT_MESSAGE;
  return entry.message ?? entry;
};
