import { createPhoneParser } from '../../../src/domain/phoneInput';

const parsePhone = createPhoneParser({ maxLength: 30 });

it.each([
  [' +44 7700 900142 ', '+44 7700 900142'],
  ['(+49) 030/123-456', '(+49) 030/123-456'],
  ['\u202d555.010.0199\u202c', '555.010.0199'],
  ['', null],
  [null, null],
])('parses %j as %j', (input, expected) => {
  expect(parsePhone(input)).toEqual({ value: expected });
});

it.each(['call me', '12', '0770+0900142'])('rejects %j', input => {
  expect(parsePhone(input).error).toMatch(/^Enter a phone number/);
});
