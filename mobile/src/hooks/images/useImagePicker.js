import { useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { IMAGE_ERROR_MESSAGES } from '../../utils/imageErrorMessages';
import { useAsyncAction } from '../useAsyncAction';

/** The state of an `ImageSourceSheet`. `onPick` receives a temporary URI; its rejection shows a toast. */
export const useImagePicker = onPick => {
  const { imagePicker, permissions } = useAdapters();
  const [sheet, setSheet] = useState(null);
  const openSheet = () => setSheet({ deniedSource: null });
  const closeSheet = () => setSheet(null);

  const pickImage = async source => {
    // The system's library picker runs outside the app, so it needs no permission request.
    if (source === 'camera' && !(await permissions.requestCamera())) {
      setSheet({ deniedSource: source });
      return;
    }
    closeSheet();
    const uri = await imagePicker.pickImage(source).catch(error => {
      if (error.code !== 'permission') {
        throw error;
      }
      setSheet({ deniedSource: source });
    });
    if (uri) {
      await onPick(uri);
    }
  };

  const pickAction = useAsyncAction({
    action: pickImage,
    failureTitle: 'Couldn’t add the photo',
    errorMessages: IMAGE_ERROR_MESSAGES,
  });

  const settingsAction = useAsyncAction({
    action: async () => {
      await permissions.openSettings();
      openSheet();
    },
    failureTitle: 'Couldn’t open Settings',
  });

  return {
    sheet,
    openSheet,
    closeSheet,
    pickImage: pickAction.run,
    openSettings: settingsAction.run,
  };
};
