import {
  FormChoiceField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  RowGroup,
} from '../../../components';
import { useToastQueue } from '../../../src/context/ToastQueueContext';
import {
  EXERCISE_PARSERS,
  MUSCLE_GROUPS,
  UNIT_LABELS,
  validateUniqueName,
} from '../../../src/domain/coaching/exerciseInputs';
import { useLibraryWrites } from '../../../src/hooks/coaching/useLibrary';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { useExercises } from '../../../src/hooks/workouts/useExercises';

const NEW_EXERCISE = { name: '', muscleGroup: null, unit: 'kg_reps' };
const GROUP_OPTIONS = MUSCLE_GROUPS.map(group => ({ value: group, label: group }));
const UNIT_OPTIONS = Object.entries(UNIT_LABELS).map(([value, label]) => ({ value, label }));

const ERROR_MESSAGES = {
  exercise_in_use: {
    field: 'unit',
    message:
      'Plans or workouts already use this exercise, so this can’t change. Create a new exercise instead.',
  },
};

const ExerciseEditorScreen = ({ navigation, route }) => {
  const { id, ...defaultValues } = route.params?.exercise ?? NEW_EXERCISE;
  const { saveExercise } = useLibraryWrites();
  const { enqueueToast } = useToastQueue();
  const otherExercises = useExercises().data?.filter(exercise => exercise.id !== id) ?? [];
  const form = useValidatedForm({
    defaultValues,
    parsers: EXERCISE_PARSERS,
    validate: ({ name }) => validateUniqueName(name, otherExercises),
  });

  const confirmAndClose = () => {
    enqueueToast({ title: 'Exercise saved' });
    navigation.goBack();
  };

  return (
    <FormScreen
      title={id ? 'Edit exercise' : 'New exercise'}
      form={form}
      onSubmit={values => saveExercise(id, values)}
      onSaved={confirmAndClose}
      errorMessages={ERROR_MESSAGES}
    >
      <FormTextField
        name="name"
        label="Name"
        placeholder="e.g. Landmine press"
        hint="The whole club shares this library."
        enterKeyHint="done"
      />
      <FormChoiceField name="unit" label="Measured in" options={UNIT_OPTIONS} isSegmented />
      <FormChoiceField name="muscleGroup" label="Muscle group" options={GROUP_OPTIONS} />
      {id && (
        <RowGroup>
          <FormSwitchField
            name="isArchived"
            label="Archived"
            hint="Can’t be picked any more. Plans and history keep it."
          />
        </RowGroup>
      )}
    </FormScreen>
  );
};

export default ExerciseEditorScreen;
