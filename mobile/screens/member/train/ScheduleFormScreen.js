import { StyleSheet } from 'react-native';

import {
  FormChoiceField,
  FormDateField,
  FormScreen,
  FormTextField,
  Row,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { useToastQueue } from '../../../src/context/ToastQueueContext';
import {
  buildScheduledWorkout,
  createScheduleInputs,
  listReminderOptions,
  REPEAT_OPTIONS,
  repeatWorkoutWeekly,
  SCHEDULE_PARSERS,
  validateStartTime,
} from '../../../src/domain/coaching/scheduleInputs';
import { usePlanAssignments } from '../../../src/hooks/coaching/usePlanAssignments';
import { useScheduleWrites } from '../../../src/hooks/coaching/useScheduleWrites';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { formatDateTime } from '../../../src/utils/dates';
import NotificationPrompt from '../../shared/notifications/NotificationPrompt';
import { SCHEDULE_ERROR_MESSAGES } from '../../shared/schedule/scheduleErrorMessages';
import PlanDayField from './PlanDayField';

/** Edits the `workout` parameter if it has an id; otherwise it and `date` prefill a new one. */
const ScheduleFormScreen = ({ route }) => {
  const { workout = {}, date } = route.params ?? {};
  const { addWorkouts, editWorkout } = useScheduleWrites();
  const { enqueueToast } = useToastQueue();
  const assignments = usePlanAssignments(useSession().userId).data;
  const defaultValues = createScheduleInputs(workout, date);
  const form = useValidatedForm({
    defaultValues,
    parsers: SCHEDULE_PARSERS,
    validate: values => validateStartTime(values, workout.startsAt),
  });

  const saveWorkouts = async ({ weekCount, ...inputs }) => {
    const values = buildScheduledWorkout(inputs);
    await (workout.id
      ? editWorkout(workout.id, values)
      : addWorkouts(repeatWorkoutWeekly(values, weekCount)));
    enqueueToast({
      title: weekCount > 1 ? `${weekCount} workouts scheduled` : 'Workout scheduled',
      message: `${values.title} · ${formatDateTime(values.startsAt)}`,
    });
  };

  return (
    <FormScreen
      title={workout.id ? 'Edit workout' : 'Schedule a workout'}
      form={form}
      submitLabel={workout.id ? 'Save' : 'Add to calendar'}
      onSubmit={saveWorkouts}
      errorMessages={SCHEDULE_ERROR_MESSAGES}
    >
      {assignments?.length > 0 && (
        <PlanDayField
          assignments={assignments}
          onChange={title => form.setValue('title', title, { shouldValidate: true })}
        />
      )}
      <FormTextField name="title" label="Name" enterKeyHint="done" selectTextOnFocus />
      <Row gap="md" align="flex-start">
        <FormDateField name="date" label="Date" style={styles.date} />
        <FormDateField name="time" label="Time" mode="time" style={styles.time} />
      </Row>
      <FormChoiceField
        name="reminderMinutes"
        label="Remind me before"
        options={listReminderOptions(defaultValues.reminderMinutes)}
      />
      {!workout.id && (
        <FormChoiceField
          name="weekCount"
          label="Repeat weekly"
          options={REPEAT_OPTIONS}
          isSegmented
        />
      )}
      <NotificationPrompt message="Get a reminder before each workout." needsExactAlarms />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  date: { flex: 3 },
  time: { flex: 2 },
});

export default ScheduleFormScreen;
