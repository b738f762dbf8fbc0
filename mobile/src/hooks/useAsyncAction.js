import { useRef, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useToastQueue } from '../context/ToastQueueContext';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * Wraps a button's asynchronous `action`: `run` asks for `confirmation` (dialog options) if given,
 * and reports a rejection in a toast titled `failureTitle`. A call is ignored while another with the
 * same first argument is pending, so that a double tap acts once.
 */
export const useAsyncAction = ({ action, confirmation, failureTitle, errorMessages }) => {
  const { dialogs } = useAdapters();
  const { enqueueToast } = useToastQueue();
  const [isRunning, setIsRunning] = useState(false);
  const pendingTargetsRef = useRef(new Set());

  const confirmAndRunAction = async (...args) => {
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

  const run = async (...args) => {
    const [target] = args;
    const pendingTargets = pendingTargetsRef.current;
    if (!pendingTargets.has(target)) {
      pendingTargets.add(target);
      await confirmAndRunAction(...args).finally(() => pendingTargets.delete(target));
    }
  };

  return { run, isRunning };
};
