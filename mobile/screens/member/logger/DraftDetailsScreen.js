import moment from 'moment';

import { FormDateField, FormNumberField, FormScreen, FormTextField } from '../../../components';
import { isLiveDraft } from '../../../src/domain/workouts/draft';
import { LIVE_DRAFT_PARSERS, PAST_DRAFT_PARSERS } from '../../../src/domain/workouts/draftInputs';
import { computeDurationMinutes } from '../../../src/domain/workouts/logs';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { useDraftActions, useWorkoutDraft } from '../../../src/hooks/workouts/useWorkoutDraft';
import { WORKOUT_OFFLINE_MESSAGE } from './offlineMessage';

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
    parsers: isLive ? LIVE_DRAFT_PARSERS : PAST_DRAFT_PARSERS,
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
      offlineMessage={WORKOUT_OFFLINE_MESSAGE}
    >
      <FormTextField name="title" label="Name" placeholder="e.g. Push day" enterKeyHint="done" />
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
