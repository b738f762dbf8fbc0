import { useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useToastQueue } from '../context/ToastQueueContext';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * Wraps a button's asynchronous `action`: `run` asks for `confirmation` (dialog options) if given,
 * and reports a rejection in a toast titled `failureTitle`.
 */
export const useAsyncAction = ({ action, confirmation, failureTitle, errorMessages }) => {
  const { dialogs } = useAdapters();
  const { enqueueToast } = useToastQueue();
  const [isRunning, setIsRunning] = useState(false);

  const run = async (...args) => {
    if (confirmation && !(await dialogs.confirmAction(confirmation))) {
      return;
    }
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      enqueueToast({
        tone: 'danger',
        title: failureTitle,
        message: getErrorMessage(error, errorMessages),
      });
    } finally {
      setIsRunning(false);
    }
  };

  return { run, isRunning };
};
