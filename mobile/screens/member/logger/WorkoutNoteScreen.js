import { FormScreen, FormTextField } from '../../../components';
import fieldLimits from '../../../src/api/fieldLimits.json';
import { createTextParser } from '../../../src/domain/fieldParsers';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { useLogWrites } from '../../../src/hooks/workouts/useLogWrites';
import { WORKOUT_OFFLINE_MESSAGE } from './offlineMessage';

const PARSERS = { note: createTextParser(fieldLimits.WorkoutLogInput.note) };

const WorkoutNoteScreen = ({ route }) => {
  const { log } = route.params;
  const { saveRecord } = useLogWrites();
  const form = useValidatedForm({ defaultValues: { note: log.note ?? '' }, parsers: PARSERS });

  return (
    <FormScreen
      title="Note"
      form={form}
      submitLabel="Save note"
      onSubmit={({ note }) => saveRecord({ ...log, note })}
      offlineMessage={WORKOUT_OFFLINE_MESSAGE}
    >
      <FormTextField
        name="note"
        label="How did it go?"
        hint="Your coach can read this."
        multiline
        autoFocus
      />
    </FormScreen>
  );
};

export default WorkoutNoteScreen;
