import fieldLimits from '../api/fieldLimits.json';

const MAX_MEGABYTES = fieldLimits.ImageInput.file.maxLength / 2 ** 20;

/** The `errorMessages` for picking or uploading an image. */
export const IMAGE_ERROR_MESSAGES = {
  camera_unavailable: 'The camera isn’t available. Choose a photo from your library.',
  others: 'Your phone couldn’t open that photo. Try another one.',
  image_invalid: 'That file isn’t a photo we can read. Choose a JPEG, PNG or WebP image.',
  image_too_many_pixels: 'That photo’s resolution is too high. Choose a smaller one.',
  payload_too_large: `That photo is larger than ${MAX_MEGABYTES} MB. Choose a smaller one.`,
};
