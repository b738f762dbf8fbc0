import fieldLimits from '../../api/fieldLimits.json';
import { formatClockDuration } from '../../utils/dates';
import { createNumberParser, parseFields } from '../fieldParsers';

export const MAX_SET_COUNT = fieldLimits.WorkoutLogInput.sets.maxItems;

const SECONDS_PER_MINUTE = 60;
const limits = fieldLimits.SetInput;

const createDurationPartParser = (noun, maximum) =>
  createNumberParser({ noun, minimum: 0, maximum, isInteger: true, isOptional: true });

/** The logger's columns for each exercise unit, with conversions between a set and the columns' values. */
export const SET_INPUTS = {
  kg_reps: {
    columns: [
      { name: 'weightKg', heading: 'Kg', label: 'weight', isInteger: false },
      { name: 'reps', heading: 'Reps', label: 'reps', isInteger: true },
    ],
    parsers: {
      weightKg: createNumberParser({
        ...limits.weightKg,
        noun: 'a weight',
        unit: 'kg',
        isOptional: true,
      }),
      reps: createNumberParser({ ...limits.reps, noun: 'reps' }),
    },
    convertToInputs: ({ weightKg, reps }) => ({ weightKg: weightKg || null, reps }),
    convertToSet: ({ weightKg, reps }) => ({ weightKg: weightKg ?? 0, reps }),
  },
  time_s: {
    columns: [
      { name: 'minutes', heading: 'Min', label: 'minutes', isInteger: true },
      { name: 'seconds', heading: 'Sec', label: 'seconds', isInteger: true },
    ],
    parsers: {
      minutes: createDurationPartParser('minutes', limits.seconds.maximum / SECONDS_PER_MINUTE),
      seconds: createDurationPartParser('seconds', limits.seconds.maximum),
    },
    convertToInputs: ({ seconds }) => ({
      minutes: Math.floor(seconds / SECONDS_PER_MINUTE),
      seconds: seconds % SECONDS_PER_MINUTE,
    }),
    convertToSet: ({ minutes, seconds }) => ({
      seconds: (minutes ?? 0) * SECONDS_PER_MINUTE + (seconds ?? 0),
    }),
    validateSet: ({ seconds }) =>
      seconds >= limits.seconds.minimum && seconds <= limits.seconds.maximum
        ? null
        : {
            seconds: `Enter a time between 0:01 and ${formatClockDuration(limits.seconds.maximum)}.`,
          },
  },
  distance_m: {
    columns: [{ name: 'meters', heading: 'Metres', label: 'metres', isInteger: true }],
    parsers: {
      meters: createNumberParser({
        ...limits.meters,
        noun: 'a distance',
        unit: 'm',
        isInteger: true,
      }),
    },
    convertToInputs: ({ meters }) => ({ meters }),
    convertToSet: ({ meters }) => ({ meters }),
  },
};

/** Returns `{set}`, or `{errors}` with a message for each invalid column. */
export const parseSetInputs = (unit, inputs) => {
  const { parsers, convertToSet, validateSet } = SET_INPUTS[unit];
  const parsed = parseFields(inputs, parsers);
  if (!parsed.isValid) {
    return { errors: parsed.errors };
  }
  const set = convertToSet(parsed.values);
  const errors = validateSet?.(set);
  return errors ? { errors } : { set };
};
