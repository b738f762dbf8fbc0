import { useEffect, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import {
  convertToGoalInputs,
  GOAL_PARSERS,
  inferDirection,
  NEW_GOAL_INPUTS,
  validateGoal,
} from '../../domain/progress/goalInputs';
import { useValidatedForm } from '../useValidatedForm';
import { useTrainingProgress } from '../workouts/useTrainingProgress';
import { useMeasurementSeries } from './useMeasurements';

/** The latest measurement or the personal best that the form's inputs select; null if there is none. */
const useCurrentValue = ({ type, bodyMetric, exercise }) => {
  const { userId } = useSession();
  const latestPoint = useMeasurementSeries(userId, bodyMetric).data?.at(-1);
  const personalBest = useTrainingProgress(userId).data?.get(exercise?.id)?.personalBest;
  return (type === 'measurement' ? latestPoint : personalBest)?.value ?? null;
};

/** The form of `goal` or, without one, of a new goal, whose start value is prefilled. */
export const useGoalForm = goal => {
  const [defaultValues] = useState(() => (goal ? convertToGoalInputs(goal) : NEW_GOAL_INPUTS));
  const form = useValidatedForm({ defaultValues, parsers: GOAL_PARSERS, validate: validateGoal });
  const { getValues, setValue } = form;
  const inputs = form.watch();
  const currentValue = useCurrentValue(inputs);
  const direction = inferDirection(inputs);

  useEffect(() => {
    // Typed text is a string, and a prefilled value is a number.
    if (!goal && typeof getValues('startValue') !== 'string') {
      setValue('startValue', currentValue);
    }
  }, [goal, currentValue, getValues, setValue]);

  useEffect(() => {
    if (direction) {
      setValue('direction', direction, { shouldValidate: true });
    }
  }, [direction, setValue]);

  return { form, inputs };
};
