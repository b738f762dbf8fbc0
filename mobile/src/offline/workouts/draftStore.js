import moment from 'moment';
import { createStore } from 'zustand/vanilla';

import { createDraftSet, isLiveDraft } from '../../domain/workouts/draft';
import { insertItem, moveItem } from '../../utils/arrays';

const STORAGE_NAME = 'workoutDraft';
const MIN_REST_SECONDS = 15;

/** Every action copies only the path that it changes, so memoized cards and rows skip rendering. */
const createDraftActions = setState => {
  const updateDraft = getChanges =>
    setState(({ draft }) => ({ draft: draft && { ...draft, ...getChanges(draft) } }));

  const updateEntries = transformEntries =>
    updateDraft(({ entries }) => ({ entries: transformEntries(entries) }));

  const updateEntry = (exerciseId, transformEntry) =>
    updateEntries(entries =>
      entries.map(entry => (entry.exercise.id === exerciseId ? transformEntry(entry) : entry)),
    );

  const updateSets = (exerciseId, transformSets) =>
    updateEntry(exerciseId, entry => ({ ...entry, sets: transformSets(entry.sets) }));

  const updateSet = (exerciseId, setId, getChanges) =>
    updateSets(exerciseId, sets =>
      sets.map(set => (set.id === setId ? { ...set, ...getChanges(set) } : set)),
    );

  return {
    openDraft: draft => setState({ draft }),
    closeDraft: () => setState({ draft: null }),
    updateDetails: details => updateDraft(() => details),

    addEntry: entry => updateEntries(entries => [...entries, entry]),
    replaceEntry: (exerciseId, newEntry) => updateEntry(exerciseId, () => newEntry),
    removeEntry: exerciseId =>
      updateEntries(entries => entries.filter(entry => entry.exercise.id !== exerciseId)),
    moveEntry: (fromIndex, toIndex) =>
      updateEntries(entries => moveItem(entries, fromIndex, toIndex)),

    addSet: exerciseId =>
      updateSets(exerciseId, sets => [...sets, createDraftSet(sets.at(-1)?.inputs ?? {})]),
    removeSet: (exerciseId, setId) =>
      updateSets(exerciseId, sets => sets.filter(set => set.id !== setId)),
    restoreSet: (exerciseId, set, index) =>
      updateSets(exerciseId, sets => insertItem(sets, index, set)),
    changeSetInput: (exerciseId, setId, name, text) =>
      updateSet(exerciseId, setId, ({ inputs }) => ({ inputs: { ...inputs, [name]: text } })),
    reopenSet: (exerciseId, setId) => updateSet(exerciseId, setId, () => ({ isCompleted: false })),
    completeSet: (exerciseId, setId) => {
      updateSet(exerciseId, setId, () => ({ isCompleted: true }));
      updateDraft(draft => ({
        lastCompletedAt: moment().toISOString(),
        restEndsAt: isLiveDraft(draft)
          ? moment().add(draft.restSeconds, 'seconds').valueOf()
          : null,
      }));
    },

    /** Changes the running rest and the length of later ones. */
    adjustRest: deltaSeconds =>
      updateDraft(({ restSeconds, restEndsAt }) => ({
        restSeconds: Math.max(restSeconds + deltaSeconds, MIN_REST_SECONDS),
        restEndsAt: restEndsAt + deltaSeconds * 1000,
      })),
    endRest: () => updateDraft(() => ({ restEndsAt: null })),
  };
};

/** A store of `{draft, actions}` that saves the draft on every change. */
export const createPersistedDraftStore = async userStorage => {
  const draft = await userStorage.readValue(STORAGE_NAME);
  const store = createStore(setState => ({ draft, actions: createDraftActions(setState) }));
  store.subscribe(state => userStorage.writeValue(STORAGE_NAME, state.draft));
  return store;
};
