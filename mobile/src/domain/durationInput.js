import { formatClockDuration } from '../utils/dates';
import { parseFields } from './fieldParsers';
import { SET_INPUTS } from './workouts/setInputs';

/** A duration field holds a prefilled number of seconds, or the typed text as "minutes:seconds". */

const { parsers, convertToInputs, convertToSet } = SET_INPUTS.time_s;

export const splitDurationInput = input => {
  if (typeof input === 'number') {
    return convertToInputs({ seconds: input });
  }
  const [minutes, seconds = ''] = (input ?? '').split(':');
  return { minutes, seconds };
};

export const joinDurationInput = ({ minutes, seconds }) => `${minutes}:${seconds}`;

/** The parsed value, `minimum` and `maximum` are in seconds. */
export const createDurationParser =
  ({ minimum, maximum }) =>
  input => {
    const { values, errors, isValid } = parseFields(splitDurationInput(input), parsers);
    if (!isValid) {
      return { error: errors.minutes ?? errors.seconds };
    }
    const isBlank = values.minutes === null && values.seconds === null;
    const { seconds } = convertToSet(values);
    return isBlank || seconds < minimum || seconds > maximum
      ? {
          error: `Enter a time between ${formatClockDuration(minimum)} and ${formatClockDuration(maximum)}.`,
        }
      : { value: seconds };
  };
