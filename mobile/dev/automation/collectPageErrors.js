// Chromium logs every failed request, including those that the app handles, such as a 422.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Returns an array that receives the console errors, exceptions and HTTP 500s of `page`. */
export const collectPageErrors = page => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  page.on('response', response => {
    if (response.status() === 500) {
      errors.push(`${response.request().method()} ${response.url()} returned 500`);
    }
  });
  return errors;
};
