import { readFileSync } from 'node:fs';

const LOGINS_URL = new URL('../../../backend/dev/logins.json', import.meta.url);

/** @type {Record<string, {email: string, password: string}>} The seeded accounts, by login name. */
export const LOGINS = JSON.parse(readFileSync(LOGINS_URL, 'utf8'));

export const getCredentials = login => {
  if (!(login in LOGINS)) {
    throw new Error(`login must be one of ${Object.keys(LOGINS).join(', ')}, got ${login}`);
  }
  return LOGINS[login];
};
