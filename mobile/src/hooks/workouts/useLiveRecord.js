import { useEffect, useRef } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { parseCompletedSets } from '../../domain/workouts/draft';
import { detectPersonalBest } from '../../domain/workouts/personalBests';

/**
 * Returns the entry's completed set that beats `personalBest`, as `detectPersonalBest` does, and plays
 * a haptic when a set becomes that one. A first result beats nothing, so it is not a live record.
 */
export const useLiveRecord = (entry, personalBest) => {
  const { haptics } = useAdapters();
  const record = personalBest
    ? detectPersonalBest(entry.exercise, parseCompletedSets(entry), personalBest)
    : null;
  const recordSetId = record?.set.id;
  const previousSetIdRef = useRef(recordSetId);

  useEffect(() => {
    if (recordSetId && recordSetId !== previousSetIdRef.current) {
      haptics.playSuccess();
    }
    previousSetIdRef.current = recordSetId;
  }, [recordSetId, haptics]);

  return record;
};
