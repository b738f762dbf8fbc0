import { useMutation } from '@tanstack/react-query';

import { isTransientError } from '../../api/errors';
import { getErrorMessage } from '../../utils/errorMessages';
import { IMAGE_ERROR_MESSAGES } from '../../utils/imageErrorMessages';

/**
 * Runs `saveImage(uri)`. After a failure, `failureNotice` holds `InlineNotice` props, with a Retry
 * action for the same image if that can succeed.
 */
export const useImageUpload = saveImage => {
  const { mutate, isPending, error, variables: uri } = useMutation({ mutationFn: saveImage });
  const retryAction = { label: 'Retry', onPress: () => mutate(uri) };
  return {
    startUpload: mutate,
    isUploading: isPending,
    failureNotice: error && {
      tone: 'danger',
      icon: 'alert-circle-outline',
      title: 'Couldn’t upload your photo',
      message: getErrorMessage(error, IMAGE_ERROR_MESSAGES),
      actions: isTransientError(error) ? [retryAction] : null,
    },
  };
};
