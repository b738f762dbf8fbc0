import { useNavigation } from '@react-navigation/native';

import {
  EmptyState,
  IconTile,
  ListRow,
  QueryBoundary,
  RecordList,
  SectionHeading,
  SyncBadge,
} from '../../../components';
import { listLogRecords } from '../../../src/domain/workouts/exerciseProgress';
import { computeDurationMinutes, getLogTitle } from '../../../src/domain/workouts/logs';
import { useTrainingProgress } from '../../../src/hooks/workouts/useTrainingProgress';
import { useWorkoutLogs } from '../../../src/hooks/workouts/useWorkoutLogs';
import { formatDay, formatMinutes } from '../../../src/utils/dates';
import { formatCount } from '../../../src/utils/numbers';
import { joinDetails } from '../../../src/utils/text';
import RecordCountBadge from './RecordCountBadge';

const WorkoutLogRow = ({ log, recordCount, onPress }) => {
  const details = [
    formatDay(log.startedAt),
    formatMinutes(computeDurationMinutes(log)),
    formatCount(log.sets.length, 'set'),
  ];
  return (
    <ListRow
      leading={<IconTile icon="barbell" />}
      title={getLogTitle(log)}
      subtitle={joinDetails(details)}
      trailing={
        log.syncStatus ? (
          <SyncBadge syncStatus={log.syncStatus} />
        ) : (
          recordCount > 0 && <RecordCountBadge count={recordCount} />
        )
      }
      onPress={onPress}
    />
  );
};

/** A member's logs. Without `onLogPastWorkout` it is a coach's read-only view. */
const WorkoutHistoryList = ({ memberId, onLogPastWorkout }) => {
  const navigation = useNavigation();
  const logsQuery = useWorkoutLogs(memberId);
  const progressById = useTrainingProgress(memberId).data;
  const action = onLogPastWorkout && { label: 'Log a past workout', onPress: onLogPastWorkout };

  return (
    <QueryBoundary query={logsQuery} subject="workouts" skeleton={{ rowCount: 8 }}>
      {logs => (
        <RecordList
          query={logsQuery}
          items={logs}
          renderItem={log => (
            <WorkoutLogRow
              log={log}
              recordCount={progressById ? listLogRecords(log, progressById).length : 0}
              onPress={() => navigation.navigate('WorkoutLog', { memberId, logId: log.id })}
            />
          )}
          header={
            action && logs.length > 0 && <SectionHeading title="Your workouts" action={action} />
          }
          emptyState={
            <EmptyState
              icon="barbell-outline"
              title="No workouts yet"
              message={
                action
                  ? 'Every workout you finish lands here. Trained recently? Add it now.'
                  : 'Finished workouts appear here.'
              }
              action={action && { ...action, icon: 'add' }}
            />
          }
        />
      )}
    </QueryBoundary>
  );
};

export default WorkoutHistoryList;
