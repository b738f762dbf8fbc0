const TRANSFER_TIMEOUT_MS = 60_000;

/**
 * @param {import('./schema').components['schemas']['ImageSize']} size
 * @returns {Promise<ArrayBuffer>}
 */
export const fetchImage = (api, url, size) =>
  api.get(url, { params: { size }, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS });

/** Sends `file`, from `files.createUploadPart`, and the text `fields` as a multipart body. */
export const uploadImage = (api, { method = 'post', url, file, fields = {} }) => {
  const data = new FormData();
  Object.entries({ ...fields, file }).forEach(([name, value]) => data.append(name, value));
  return api.request({ method, url, data, timeout: TRANSFER_TIMEOUT_MS });
};
