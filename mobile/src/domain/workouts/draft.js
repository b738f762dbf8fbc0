import moment from 'moment';
import { v4 as createUuid } from 'uuid';

import { getExerciseIds, getExerciseSets } from './logs';
import { parseSetInputs, SET_INPUTS } from './setInputs';

/**
 * @typedef {object} DraftSet
 * @property {string} id
 * @property {object} inputs Prefilled numbers or typed text, by column name.
 * @property {boolean} isCompleted
 *
 * @typedef {object} DraftEntry
 * @property {object} exercise Unique within a draft.
 * @property {object | null} target The plan item, if any.
 * @property {DraftSet[]} sets
 *
 * @typedef {object} Draft A workout that is open in the logger.
 * @property {string} logId
 * @property {string | null} endedAt Null while the workout is live.
 * @property {string | null} updatedAt That of the saved log being edited, otherwise null.
 * @property {DraftEntry[]} entries
 * @property {number} restSeconds
 * @property {number | null} restEndsAt Epoch milliseconds.
 */

const DEFAULT_REST_SECONDS = 90;
const MAX_IDLE_MINUTES = 60;

export const createDraft = fields => ({
  logId: createUuid(),
  title: null,
  note: null,
  scheduledWorkoutId: null,
  startedAt: moment().toISOString(),
  endedAt: null,
  updatedAt: null,
  lastCompletedAt: null,
  entries: [],
  restSeconds: DEFAULT_REST_SECONDS,
  restEndsAt: null,
  ...fields,
});

export const createDraftSet = inputs => ({ id: createUuid(), inputs, isCompleted: false });

const listTargetSets = ({ sets, load, ...targetValues }, previousSets) =>
  Array.from({ length: sets }, (_, index) => ({
    ...targetValues,
    weightKg: load ?? (previousSets[index] ?? previousSets.at(-1))?.weightKg,
  }));

/** Prefills the sets from the plan's `target`, otherwise from the previous workout. */
export const createDraftEntry = ({ exercise, target = null, previousSets }) => {
  const prefilledSets = target ? listTargetSets(target, previousSets) : previousSets;
  const setInputs = prefilledSets.map(SET_INPUTS[exercise.unit].convertToInputs);
  return { exercise, target, sets: (setInputs.length > 0 ? setInputs : [{}]).map(createDraftSet) };
};

export const createDraftFromLog = (log, exercisesById) => {
  const { id, title, note, scheduledWorkoutId, startedAt, endedAt, updatedAt } = log;
  const entries = getExerciseIds(log).map(exerciseId => {
    const exercise = exercisesById.get(exerciseId);
    const sets = getExerciseSets(log, exerciseId).map(set => ({
      id: set.id,
      inputs: SET_INPUTS[exercise.unit].convertToInputs(set),
      isCompleted: true,
    }));
    return { exercise, target: null, sets };
  });
  return createDraft({
    logId: id,
    title,
    note,
    scheduledWorkoutId,
    startedAt,
    endedAt,
    updatedAt,
    entries,
  });
};

export const isLiveDraft = draft => draft.endedAt === null;

/** Returns the entry's completed, valid sets as log sets without `setIndex`. */
export const parseCompletedSets = ({ exercise, sets }) =>
  sets
    .filter(({ isCompleted }) => isCompleted)
    .flatMap(({ id, inputs }) => {
      const { set } = parseSetInputs(exercise.unit, inputs);
      return set ? [{ id, exerciseId: exercise.id, ...set }] : [];
    });

export const countDraftSets = draft => {
  const sets = draft.entries.flatMap(entry => entry.sets);
  const completedCount = sets.filter(set => set.isCompleted).length;
  return {
    totalCount: sets.length,
    completedCount,
    invalidCount: completedCount - draft.entries.flatMap(parseCompletedSets).length,
  };
};

/** A workout that was left open ends at its last completed set. It never ends before it starts. */
const chooseEndTime = ({ startedAt, lastCompletedAt }) => {
  const wasLeftOpen = moment().diff(lastCompletedAt, 'minutes') > MAX_IDLE_MINUTES;
  return moment
    .max(moment(startedAt), wasLeftOpen ? moment(lastCompletedAt) : moment())
    .toISOString();
};

/** Returns the log that holds the draft's completed sets. */
export const buildLogFromDraft = draft => ({
  id: draft.logId,
  title: draft.title,
  note: draft.note,
  scheduledWorkoutId: draft.scheduledWorkoutId,
  startedAt: draft.startedAt,
  endedAt: draft.endedAt ?? chooseEndTime(draft),
  updatedAt: draft.updatedAt,
  sets: draft.entries.flatMap(parseCompletedSets).map((set, setIndex) => ({ ...set, setIndex })),
});
