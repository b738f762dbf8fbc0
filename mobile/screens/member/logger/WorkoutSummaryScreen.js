import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  IconTile,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { getLogTitle } from '../../../src/domain/workouts/logs';
import { useWorkoutReport } from '../../../src/hooks/workouts/useWorkoutReport';
import { spacing } from '../../../src/theme';
import LogSyncNotice from '../../shared/workouts/log/LogSyncNotice';
import WorkoutReport from '../../shared/workouts/log/WorkoutReport';
import { WORKOUT_OFFLINE_MESSAGE } from './offlineMessage';

const WorkoutSummaryScreen = ({ navigation, route }) => {
  const { userId } = useSession();
  const reportQuery = useWorkoutReport(userId, route.params.logId);

  return (
    <ScreenLayout
      footer={<ActionButton label="Done" onPress={navigation.goBack} />}
      offlineMessage={WORKOUT_OFFLINE_MESSAGE}
    >
      <QueryBoundary query={reportQuery} subject="your summary">
        {report => (
          <ScrollContent>
            <View style={styles.toastArea}>
              <IconTile icon="checkmark-done" tone="success" />
            </View>
            {report.log.syncStatus === 'failed' && <LogSyncNotice log={report.log} />}
            <WorkoutReport
              memberId={userId}
              report={report}
              title={`${getLogTitle(report.log)} complete`}
            />
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  // The personal best toast covers this area, so it holds nothing to read.
  toastArea: { paddingTop: spacing.xl, paddingBottom: spacing.md },
});

export default WorkoutSummaryScreen;
