import { useNavigation } from '@react-navigation/native';

import {
  AppHeader,
  OverflowMenu,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
} from '../../../../components';
import { useSession } from '../../../../src/context/SessionContext';
import { getLogTitle } from '../../../../src/domain/workouts/logs';
import { useAsyncAction } from '../../../../src/hooks/useAsyncAction';
import { useLogWrites } from '../../../../src/hooks/workouts/useLogWrites';
import { useStartWorkout } from '../../../../src/hooks/workouts/useStartWorkout';
import { useWorkoutReport } from '../../../../src/hooks/workouts/useWorkoutReport';
import LogSyncNotice from './LogSyncNotice';
import WorkoutReport from './WorkoutReport';

const DELETE_CONFIRMATION = {
  title: 'Delete this workout?',
  message: 'Its sets leave your history, and your bests are recalculated.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

const WorkoutLogMenu = ({ log }) => {
  const navigation = useNavigation();
  const { editWorkout } = useStartWorkout();
  const { deleteRecord } = useLogWrites();
  const deleteAction = useAsyncAction({
    confirmation: DELETE_CONFIRMATION,
    failureTitle: 'Couldn’t delete the workout',
    action: async () => {
      await deleteRecord(log);
      navigation.goBack();
    },
  });

  return (
    <OverflowMenu
      title={getLogTitle(log)}
      actions={[
        { label: 'Edit workout', icon: 'create', onPress: () => editWorkout(log) },
        { label: 'Delete workout', icon: 'trash', isDestructive: true, onPress: deleteAction.run },
      ]}
    />
  );
};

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
