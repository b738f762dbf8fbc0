import { AppHeader, QueryBoundary, ScreenLayout, ScrollContent } from '../../../../components';
import { useSession } from '../../../../src/context/SessionContext';
import { getLogTitle } from '../../../../src/domain/workouts/logs';
import { useWorkoutReport } from '../../../../src/hooks/workouts/useWorkoutReport';
import LogSyncNotice from './LogSyncNotice';
import WorkoutLogMenu from './WorkoutLogMenu';
import WorkoutReport from './WorkoutReport';

const WorkoutLogScreen = ({ route }) => {
  const { userId } = useSession();
  const { logId, memberId = userId } = route.params;
  const isReadOnly = memberId !== userId;
  const reportQuery = useWorkoutReport(memberId, logId);
  const log = reportQuery.data?.log;

  return (
    <ScreenLayout
      header={
        <AppHeader title="Workout" action={log && !isReadOnly && <WorkoutLogMenu log={log} />} />
      }
    >
      <QueryBoundary
        query={reportQuery}
        subject="this workout"
        skeleton={{ cardHeights: [76, 140], rowCount: 3 }}
      >
        {report => (
          <ScrollContent>
            {log.syncStatus && <LogSyncNotice log={log} />}
            <WorkoutReport
              memberId={memberId}
              report={report}
              title={getLogTitle(log)}
              isReadOnly={isReadOnly}
            />
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default WorkoutLogScreen;
