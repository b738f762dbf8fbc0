// Bounds the argument count of String.fromCharCode.
const CHUNK_BYTES = 8192;

/** @param {ArrayBuffer} content */
export const encodeBase64 = content => {
  const bytes = new Uint8Array(content);
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTES)));
  }
  return global.btoa(chunks.join(''));
};
