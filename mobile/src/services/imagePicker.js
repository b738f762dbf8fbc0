import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// iOS cannot present the picker until the sheet that launched it has been dismissed.
const SHEET_DISMISSAL_MS = 400;

const LAUNCHERS = { camera: launchCamera, library: launchImageLibrary };

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  // Converts HEIC, which the server does not decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

export const imagePicker = {
  /**
   * @param {'camera' | 'library'} source
   * @returns {Promise<string | null>} A temporary URI, or null if the user cancels. A rejection's
   * `code` is 'permission', 'camera_unavailable' or 'others'.
   */
  pickImage: async source => {
    await new Promise(resolve => setTimeout(resolve, SHEET_DISMISSAL_MS));
    const { assets, didCancel, errorCode, errorMessage } = await LAUNCHERS[source](OPTIONS);
    if (errorCode) {
      throw Object.assign(new Error(errorMessage ?? errorCode), { code: errorCode });
    }
    return didCancel ? null : assets[0].uri;
  },
};
