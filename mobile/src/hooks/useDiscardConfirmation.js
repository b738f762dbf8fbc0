import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAdapters } from '../context/AdaptersContext';

const CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Confirms before the screen closes with unsaved changes. Returns a function that disables this. */
export const useDiscardConfirmation = (hasUnsavedChanges, dialogOverrides) => {
  const navigation = useNavigation();
  const { dialogs } = useAdapters();
  const isSkippedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const confirmation = { ...CONFIRMATION, ...dialogOverrides };
    if (isSkippedRef.current || (await dialogs.confirmAction(confirmation))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSkippedRef.current = true;
  };
};
