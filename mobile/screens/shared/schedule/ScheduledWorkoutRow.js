import { useNavigation } from '@react-navigation/native';

import { ActionButton, IconTile, ListRow, StatusBadge } from '../../../components';
import { formatStartTime, isPlannedOn } from '../../../src/domain/coaching/schedule';
import { findLogRecord } from '../../../src/domain/workouts/exerciseProgress';
import RecordCountBadge from '../workouts/RecordCountBadge';
import { SCHEDULE_STATUSES } from './scheduleStatuses';

const ScheduledWorkoutRow = ({ workout, today, progressById = new Map(), onStart }) => {
  const navigation = useNavigation();
  const { id, memberId, logId, status, title } = workout;
  const { label, icon, tone } = SCHEDULE_STATUSES[status];
  const recordCount = [...progressById.values()].filter(progress =>
    findLogRecord(progress, logId),
  ).length;
  const badge =
    recordCount > 0 ? (
      <RecordCountBadge count={recordCount} />
    ) : (
      <StatusBadge label={label} tone={tone} />
    );

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={formatStartTime(workout, today)}
      trailing={status !== 'planned' && badge}
      control={
        onStart &&
        isPlannedOn(workout, today) && (
          <ActionButton
            isCompact
            label="Start"
            accessibilityLabel={`Start ${title}`}
            onPress={() => onStart(workout)}
          />
        )
      }
      onPress={() =>
        logId
          ? navigation.navigate('WorkoutLog', { memberId, logId })
          : navigation.navigate('ScheduledWorkout', { memberId, workoutId: id })
      }
    />
  );
};

export default ScheduledWorkoutRow;
