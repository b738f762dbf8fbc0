import {
  ActionButton,
  AppHeader,
  AppText,
  LinkButton,
  QueryBoundary,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  SectionHeading,
  StatusBadge,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { describePlanItems } from '../../../src/domain/coaching/plans';
import { formatReminder } from '../../../src/domain/coaching/schedule';
import { useScheduledWorkout } from '../../../src/hooks/coaching/useSchedule';
import { formatLongDate, formatTime } from '../../../src/utils/dates';
import DetailRow from '../account/DetailRow';
import PlanItemList from '../plans/PlanItemList';
import CancelWorkoutButton from './CancelWorkoutButton';
import ScheduledWorkoutActions from './ScheduledWorkoutActions';
import { SCHEDULE_STATUSES } from './scheduleStatuses';

const ScheduledWorkoutScreen = ({ navigation, route }) => {
  const { userId } = useSession();
  const { workoutId, memberId = userId } = route.params;
  const workoutQuery = useScheduledWorkout(memberId, workoutId);
  const workout = workoutQuery.data;
  const isEditable = memberId === userId && ['planned', 'missed'].includes(workout?.status);
  const editButton = (
    <LinkButton
      label="Edit"
      accessibilityLabel="Edit workout"
      onPress={() => navigation.navigate('ScheduleForm', { workout })}
    />
  );

  const renderWorkout = () => {
    const { title, startsAt, reminderMinutes, status, logId, items } = workout;
    const { label, tone } = SCHEDULE_STATUSES[status];
    return (
      <ScrollContent>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <RowGroup>
          <DetailRow
            icon="calendar"
            label={formatLongDate(startsAt)}
            value={formatTime(startsAt)}
            trailing={<StatusBadge label={label} tone={tone} />}
          />
          {status === 'planned' && (
            <DetailRow
              icon="notifications"
              label="Reminder"
              value={formatReminder(reminderMinutes)}
            />
          )}
        </RowGroup>
        {logId && (
          <ActionButton
            label="See the result"
            onPress={() => navigation.navigate('WorkoutLog', { memberId, logId })}
          />
        )}
        {items.length > 0 && (
          <>
            <SectionHeading title="Targets" detail={describePlanItems(items)} />
            <PlanItemList memberId={memberId} items={items} />
          </>
        )}
        {isEditable && <CancelWorkoutButton workoutId={workoutId} />}
      </ScrollContent>
    );
  };

  return (
    <ScreenLayout
      header={<AppHeader title="Scheduled workout" action={isEditable && editButton} />}
      footer={isEditable && <ScheduledWorkoutActions workout={workout} />}
    >
      <QueryBoundary query={workoutQuery} subject="this workout">
        {renderWorkout}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default ScheduledWorkoutScreen;
