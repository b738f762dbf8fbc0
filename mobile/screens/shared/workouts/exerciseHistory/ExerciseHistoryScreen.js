import {
  AppHeader,
  EmptyState,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
} from '../../../../components';
import { useSession } from '../../../../src/context/SessionContext';
import { useExercisesById } from '../../../../src/hooks/workouts/useExercises';
import { useTrainingProgress } from '../../../../src/hooks/workouts/useTrainingProgress';
import ExerciseProgressView from './ExerciseProgressView';

const ExerciseHistoryScreen = ({ navigation, route }) => {
  const { userId } = useSession();
  const { exerciseId, memberId = userId } = route.params;
  const exercise = useExercisesById().data?.get(exerciseId);
  const progressQuery = useTrainingProgress(memberId);

  return (
    <ScreenLayout header={<AppHeader title={exercise?.name ?? 'Exercise'} />}>
      <QueryBoundary
        query={progressQuery}
        subject="this exercise"
        skeleton={{ cardHeights: [350], rowCount: 3 }}
      >
        {progressById =>
          progressById.has(exerciseId) ? (
            <ExerciseProgressView
              memberId={memberId}
              progress={progressById.get(exerciseId)}
              onRefresh={progressQuery.refetch}
            />
          ) : (
            <ScrollContent onRefresh={progressQuery.refetch}>
              <EmptyState
                icon="analytics-outline"
                title="No sets logged yet"
                message="The chart starts with the first workout that has this exercise."
                action={{ label: 'Go back', onPress: navigation.goBack }}
              />
            </ScrollContent>
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default ExerciseHistoryScreen;
