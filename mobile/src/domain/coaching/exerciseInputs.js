import fieldLimits from '../../api/fieldLimits.json';
import { createRequiredParser, createTextParser } from '../fieldParsers';

export const MUSCLE_GROUPS = [
  'Chest',
  'Back',
  'Shoulders',
  'Arms',
  'Legs',
  'Glutes',
  'Core',
  'Cardio',
  'Full body',
];

export const UNIT_LABELS = { kg_reps: 'Kg × reps', time_s: 'Time', distance_m: 'Distance' };

export const EXERCISE_PARSERS = {
  name: createTextParser({ ...fieldLimits.ExerciseInput.name, requiredMessage: 'Enter a name.' }),
  muscleGroup: createRequiredParser('Choose a muscle group.'),
};

export const validateUniqueName = (name, otherExercises) => {
  const duplicate = otherExercises.find(
    exercise => exercise.name.toLowerCase() === name.toLowerCase(),
  );
  return (
    duplicate && {
      name: `“${duplicate.name}” is already in the library${duplicate.isArchived ? ', archived' : ''}.`,
    }
  );
};
