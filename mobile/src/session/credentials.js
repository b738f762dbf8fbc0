import { deserializeValue, serializeValue } from '../offline/storageFormat';

/** @typedef {{userId: string, accessToken: string, refreshToken: string}} Credentials */

/** @returns {Promise<Credentials | null>} */
export const readCredentials = async keychain => {
  const secret = await keychain.readSecret();
  return secret === null ? null : deserializeValue('credentials', secret);
};

/** @param {Credentials} credentials */
export const writeCredentials = (keychain, credentials) =>
  keychain.writeSecret(serializeValue(credentials));
