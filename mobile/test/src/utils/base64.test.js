import { encodeBase64 } from '../../../src/utils/base64';

it.each([0, 1, 8193, 2_000_000])('encodes %i bytes as base64', length => {
  const bytes = Uint8Array.from({ length }, (_, index) => index % 251);

  expect(encodeBase64(bytes.buffer)).toBe(Buffer.from(bytes).toString('base64'));
});
