import moment from 'moment';

import { FormDateField, FormNumberField, FormScreen, FormTextField } from '../../../components';
import fieldLimits from '../../../src/api/fieldLimits.json';
import { createNumberParser, createTextParser } from '../../../src/domain/fieldParsers';
import { isLiveDraft } from '../../../src/domain/workouts/draft';
import { computeDurationMinutes } from '../../../src/domain/workouts/logs';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { useDraftActions, useWorkoutDraft } from '../../../src/hooks/workouts/useWorkoutDraft';

const MAX_DURATION_MINUTES = 24 * 60;

const LIVE_PARSERS = { title: createTextParser(fieldLimits.WorkoutLogInput.title) };

const PAST_PARSERS = {
  ...LIVE_PARSERS,
  startedAt: value =>
    moment().isBefore(value) ? { error: 'Choose a time that has already passed.' } : { value },
  durationMinutes: createNumberParser({
    noun: 'a length',
    unit: 'minutes',
    minimum: 1,
    maximum: MAX_DURATION_MINUTES,
    isInteger: true,
  }),
};

const DraftDetailsScreen = () => {
  const draft = useWorkoutDraft();
  const { updateDetails } = useDraftActions();
  const isLive = isLiveDraft(draft);
  const form = useValidatedForm({
    defaultValues: {
      title: draft.title ?? '',
      startedAt: draft.startedAt,
      durationMinutes: isLive ? null : computeDurationMinutes(draft),
    },
    parsers: isLive ? LIVE_PARSERS : PAST_PARSERS,
  });

  const saveDetails = ({ title, startedAt, durationMinutes }) =>
    updateDetails({
      title,
      startedAt,
      endedAt: isLive ? null : moment(startedAt).add(durationMinutes, 'minutes').toISOString(),
    });

  return (
    <FormScreen
      title="Workout details"
      form={form}
      submitLabel="Done"
      onSubmit={saveDetails}
      offlineMessage="You’re offline. Your workout is safe on this phone."
    >
      <FormTextField name="title" label="Name" placeholder="Push day" enterKeyHint="done" />
      {!isLive && (
        <>
          <FormDateField
            name="startedAt"
            label="Started"
            mode="datetime"
            maximum={moment().toISOString()}
          />
          <FormNumberField name="durationMinutes" label="Length" unit="min" isInteger />
        </>
      )}
    </FormScreen>
  );
};

export default DraftDetailsScreen;
