import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  PressableArea,
  Row,
  StatusBadge,
  SurfaceCard,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { parseDecimalInput } from '../../../src/domain/numberInput';
import {
  formatResult,
  formatSet,
  formatSetToBeat,
  formatTarget,
} from '../../../src/domain/workouts/formatting';
import { findPreviousSets } from '../../../src/domain/workouts/logs';
import { useLiveRecord } from '../../../src/hooks/workouts/useLiveRecord';
import { useDraftActions } from '../../../src/hooks/workouts/useWorkoutDraft';
import { useExerciseHistory } from '../../../src/hooks/workouts/useWorkoutLogs';
import { sizes, spacing } from '../../../src/theme';
import ExerciseMenu from './ExerciseMenu';
import SetRow from './SetRow';
import SetTableHeading from './SetTableHeading';

const getNextSetReps = sets =>
  parseDecimalInput(sets.find(set => !set.isCompleted)?.inputs.reps, { isInteger: true }).value;

const ExerciseCard = ({ entry, index, isLast, progress, logId, startedAt, isLive, onReplace }) => {
  const { exercise, target, sets } = entry;
  const navigation = useNavigation();
  const { userId } = useSession();
  const { addSet } = useDraftActions();
  const previousSets = findPreviousSets(useExerciseHistory(userId, exercise.id).data ?? [], {
    logId,
    startedAt,
  });
  const record = useLiveRecord(entry, progress?.personalBest);
  const openHistory = () => navigation.push('ExerciseHistory', { exerciseId: exercise.id });

  return (
    <SurfaceCard style={styles.card}>
      <Row style={styles.header}>
        <PressableArea
          label={`${exercise.name} history`}
          onPress={openHistory}
          style={styles.title}
        >
          <AppText variant="section" color="primary">
            {exercise.name}
          </AppText>
          <AppText variant="caption" color="textSubtle">
            {target ? `Coach’s target: ${formatTarget(target)}` : exercise.muscleGroup}
          </AppText>
        </PressableArea>
        <ExerciseMenu
          entry={entry}
          index={index}
          isLast={isLast}
          onOpenHistory={openHistory}
          onReplace={onReplace}
        />
      </Row>
      {isLive && progress?.personalBest && (
        <Row style={styles.inset}>
          {record ? (
            <StatusBadge label={`Previous best: ${formatSet(progress.personalBest.set)}`} />
          ) : (
            <StatusBadge
              tone="personalBest"
              icon="trophy-outline"
              label={`${formatSetToBeat(progress, getNextSetReps(sets))} beats your best`}
            />
          )}
        </Row>
      )}
      <View>
        <SetTableHeading unit={exercise.unit} />
        {sets.map((set, setIndex) => (
          <SetRow
            key={set.id}
            exercise={exercise}
            set={set}
            index={setIndex}
            previousText={
              previousSets[setIndex] && formatSet(previousSets[setIndex], { isCompact: true })
            }
            recordText={
              record?.set.id === set.id
                ? `New best · ${formatResult(record.metric, record.value)}`
                : null
            }
          />
        ))}
      </View>
      <ActionButton
        variant="tonal"
        isCompact
        icon="add"
        label="Add set"
        accessibilityLabel={`Add set to ${exercise.name}`}
        onPress={() => addSet(exercise.id)}
        style={styles.inset}
      />
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 0, paddingVertical: spacing.md },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  inset: { marginHorizontal: spacing.md },
});

export default memo(ExerciseCard);
