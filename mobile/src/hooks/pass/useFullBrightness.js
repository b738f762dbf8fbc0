import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { createSerialExecutor } from '../../utils/serialExecutor';

const FULL_BRIGHTNESS = 1;

/** Raises the brightness while the screen is focused and the app is in the foreground. */
export const useFullBrightness = () => {
  const { brightness, lifecycle } = useAdapters();

  useFocusEffect(
    useCallback(() => {
      // Reading the level is asynchronous, and a restoration must not overtake it.
      const runSerially = createSerialExecutor();
      let previousLevel = null;

      const raiseLevel = async () => {
        previousLevel ??= await brightness.getLevel();
        brightness.setLevel(FULL_BRIGHTNESS);
      };
      const restoreLevel = () => {
        if (previousLevel !== null) {
          brightness.setLevel(previousLevel);
          previousLevel = null;
        }
      };

      runSerially(raiseLevel);
      const unsubscribe = lifecycle.subscribe(isForeground =>
        runSerially(isForeground ? raiseLevel : restoreLevel),
      );
      return () => {
        unsubscribe();
        runSerially(restoreLevel);
      };
    }, [brightness, lifecycle]),
  );
};
