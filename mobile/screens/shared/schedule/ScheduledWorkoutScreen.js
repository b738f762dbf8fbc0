import {
  ActionButton,
  AppHeader,
  AppText,
  IconTile,
  ListRow,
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
import { useToday } from '../../../src/hooks/useToday';
import { formatLongDate, formatTime, toDateKey } from '../../../src/utils/dates';
import PlanItemList from '../plans/PlanItemList';
import ScheduledWorkoutActions from './ScheduledWorkoutActions';
import { SCHEDULE_STATUSES } from './scheduleStatuses';

const ScheduledWorkoutScreen = ({ navigation, route }) => {
  const { userId } = useSession();
  const { workoutId, memberId = userId } = route.params;
  const workoutQuery = useScheduledWorkout(memberId, workoutId);
  const today = useToday();

  const renderWorkout = workout => {
    const { title, startsAt, reminderMinutes, status, logId, items } = workout;
    const { label, tone } = SCHEDULE_STATUSES[status];
    return (
      <ScrollContent>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="calendar" />}
            title={formatLongDate(startsAt)}
            subtitle={formatTime(startsAt)}
            trailing={<StatusBadge label={label} tone={tone} />}
          />
          {status === 'planned' && (
            <ListRow
              leading={<IconTile icon="notifications" />}
              title="Reminder"
              subtitle={formatReminder(reminderMinutes)}
            />
          )}
        </RowGroup>
        {logId && (
          <ActionButton
            label="See the result"
            onPress={() => navigation.navigate('WorkoutLog', { memberId, logId })}
          />
        )}
        {memberId === userId && ['planned', 'missed'].includes(status) && (
          <ScheduledWorkoutActions workout={workout} isPast={toDateKey(startsAt) < today} />
        )}
        {items.length > 0 && (
          <>
            <SectionHeading title="Targets" detail={describePlanItems(items)} />
            <PlanItemList memberId={memberId} items={items} />
          </>
        )}
      </ScrollContent>
    );
  };

  return (
    <ScreenLayout header={<AppHeader title="Scheduled workout" />}>
      <QueryBoundary query={workoutQuery} subject="this workout">
        {renderWorkout}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default ScheduledWorkoutScreen;
