import fieldLimits from '../../api/fieldLimits.json';
import { createNumberParser, createTextParser } from '../fieldParsers';
import { MAX_SET_COUNT, parseSetInputs, SET_INPUTS } from '../workouts/setInputs';
import { countPlannedSets } from './plans';

/**
 * @typedef {{exercise: object, inputs: object}} EditorItem `inputs` holds numbers or typed text, by column name.
 * @typedef {{dayIndex: number | null, title: string, items: EditorItem[]}} EditorDay
 */

export const MAX_DAY_COUNT = fieldLimits.PlanInput.days.maxItems;
export const MAX_ITEM_COUNT = fieldLimits.PlanDayInput.items.maxItems;

const SETS_COLUMN = { name: 'sets', heading: 'Sets', label: 'sets', isInteger: true };

/** The editor's columns for each exercise unit, in the order of a written target: "3 × 5 at 100 kg". */
export const TARGET_COLUMNS = {
  kg_reps: [SETS_COLUMN, ...[...SET_INPUTS.kg_reps.columns].reverse()],
  time_s: [SETS_COLUMN, ...SET_INPUTS.time_s.columns],
  distance_m: [SETS_COLUMN, ...SET_INPUTS.distance_m.columns],
};

const DEFAULT_TARGETS = {
  kg_reps: { sets: 3, reps: 8 },
  time_s: { sets: 3, seconds: 60 },
  distance_m: { sets: 1, meters: 1000 },
};

export const createEditorItem = (exercise, target = DEFAULT_TARGETS[exercise.unit]) => ({
  exercise,
  inputs: {
    sets: target.sets,
    ...SET_INPUTS[exercise.unit].convertToInputs({ ...target, weightKg: target.load }),
  },
});

export const createEditorDay = position => ({
  dayIndex: null,
  title: `Day ${position + 1}`,
  items: [],
});

const NEW_PLAN = { name: '', description: null, days: [createEditorDay(0)] };

export const createPlanInputs = ({ name, description, days } = NEW_PLAN) => ({
  name,
  description: description ?? '',
  days: days.map(day => ({
    ...day,
    items: day.items.map(item => createEditorItem(item.exercise, item)),
  })),
});

/** Returns an unsaved copy of `plan`, which no member follows. */
export const duplicatePlan = ({ name, description, days }) => ({
  name: `${name} (copy)`,
  description,
  days,
});

const parseSetCount = createNumberParser({ ...fieldLimits.PlanItemInput.sets, noun: 'sets' });

/** Returns `{value}`, or `{errors}` with a message for each invalid column. */
export const parseEditorItem = ({ exercise, inputs }) => {
  const setCount = parseSetCount(inputs.sets);
  const { set, errors } = parseSetInputs(exercise.unit, inputs);
  if (setCount.error) {
    return { errors: { sets: setCount.error, ...errors } };
  }
  if (errors) {
    return { errors };
  }
  const { weightKg, ...target } = set;
  return {
    value: { exerciseId: exercise.id, sets: setCount.value, load: weightKg || null, ...target },
  };
};

export const parseDayTitle = createTextParser({
  ...fieldLimits.PlanDayInput.title,
  requiredMessage: 'Enter a name for this day.',
});

export const getDayLabel = (day, position) => day.title.trim() || `Day ${position + 1}`;

const parseEditorDay = ({ dayIndex, title, items }) => {
  const parsedTitle = parseDayTitle(title);
  if (parsedTitle.error) {
    return parsedTitle;
  }
  if (items.length === 0) {
    return { error: 'Add at least one exercise.' };
  }
  const parsedItems = items.map(item => parseEditorItem(item).value);
  const invalidItem = items.find((_, index) => !parsedItems[index]);
  if (invalidItem) {
    return { error: `Check the targets for ${invalidItem.exercise.name}.` };
  }
  return countPlannedSets(parsedItems) > MAX_SET_COUNT
    ? { error: `A day holds up to ${MAX_SET_COUNT} sets.` }
    : { value: { dayIndex, title: parsedTitle.value, items: parsedItems } };
};

/** The editor shows one day at a time, so the error names its day. */
const parseEditorDays = days => {
  const results = days.map(parseEditorDay);
  const position = results.findIndex(result => result.error);
  return position === -1
    ? { value: results.map(result => result.value) }
    : { error: `${getDayLabel(days[position], position)}: ${results[position].error}` };
};

export const PLAN_PARSERS = {
  name: createTextParser({
    ...fieldLimits.PlanInput.name,
    requiredMessage: 'Enter a name for the plan.',
  }),
  description: createTextParser(fieldLimits.PlanInput.description),
  days: parseEditorDays,
};
