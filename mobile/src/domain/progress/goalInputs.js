import fieldLimits from '../../api/fieldLimits.json';
import { createDurationParser } from '../durationInput';
import { createNumberParser, createTextParser } from '../fieldParsers';
import { parseDecimalInput } from '../numberInput';
import { formatGoalValue, getGoalSubject } from './goals';
import { BODY_METRICS, DEFAULT_BODY_METRIC } from './measurements';

const LIMITS = fieldLimits.GoalInput;

const EXERCISE_METRICS = {
  est1rm: { noun: 'an estimated 1RM', unit: 'kg' },
  maxTime: { isDuration: true },
  maxDistance: { noun: 'a distance', unit: 'm', isInteger: true },
};

export const NEW_GOAL_INPUTS = {
  type: 'measurement',
  bodyMetric: DEFAULT_BODY_METRIC,
  exercise: null,
  startValue: null,
  targetValue: null,
  direction: 'down',
  deadline: null,
  title: '',
};

const getMetric = ({ type, bodyMetric, exercise }) =>
  type === 'measurement' ? bodyMetric : (exercise?.metric ?? 'est1rm');

/** The `{minimum, maximum, noun?, unit?, isInteger?, isDuration?}` of the start and target fields. */
export const getValueFormat = inputs => {
  const metric = getMetric(inputs);
  return {
    ...(BODY_METRICS[metric] ?? EXERCISE_METRICS[metric]),
    ...LIMITS.targetValue['x-limitsByMetric'][metric],
  };
};

const parseGoalValue = (input, inputs) => {
  const format = getValueFormat(inputs);
  const createParser = format.isDuration ? createDurationParser : createNumberParser;
  return createParser(format)(input);
};

export const GOAL_PARSERS = {
  exercise: (exercise, { type }) =>
    type === 'personalBest' && !exercise ? { error: 'Choose an exercise.' } : { value: exercise },
  startValue: parseGoalValue,
  targetValue: parseGoalValue,
  title: createTextParser(LIMITS.title),
};

/** Returns null unless the start and the target are two different numbers. */
export const inferDirection = ({ startValue, targetValue }) => {
  const [start, target] = [startValue, targetValue].map(input => parseDecimalInput(input).value);
  if (!Number.isFinite(start) || !Number.isFinite(target) || start === target) {
    return null;
  }
  return target > start ? 'up' : 'down';
};

export const validateGoal = values => {
  const direction = inferDirection(values);
  if (values.type === 'personalBest') {
    return direction === 'up' ? null : { targetValue: 'Enter a target above the start.' };
  }
  if (direction === null) {
    return { targetValue: 'Enter a target that differs from the start.' };
  }
  const relation = direction === 'up' ? 'above' : 'below';
  return direction === values.direction
    ? null
    : { direction: `The target is ${relation} the start, so this goal goes ${direction}.` };
};

const buildDefaultTitle = goal =>
  `${getGoalSubject(goal)} to ${formatGoalValue(goal, goal.targetValue)}`;

/** Converts the form's parsed values to a `GoalInput`. */
export const convertToGoal = values => {
  const { type, title, startValue, targetValue, deadline } = values;
  const exercise = type === 'personalBest' ? values.exercise : null;
  const goal = {
    metric: getMetric(values),
    exerciseId: exercise?.id ?? null,
    startValue,
    targetValue,
    direction: inferDirection(values),
    deadline,
  };
  return { ...goal, title: title || buildDefaultTitle({ ...goal, exerciseName: exercise?.name }) };
};

export const convertToGoalInputs = goal => {
  const { metric, exerciseId, exerciseName, startValue, targetValue, direction, deadline } = goal;
  return {
    type: exerciseId ? 'personalBest' : 'measurement',
    bodyMetric: exerciseId ? DEFAULT_BODY_METRIC : metric,
    exercise: exerciseId && { id: exerciseId, name: exerciseName, metric },
    startValue,
    targetValue,
    direction,
    deadline,
    // A default title stays blank in the form, so that it follows an edited target.
    title: goal.title === buildDefaultTitle(goal) ? '' : goal.title,
  };
};
