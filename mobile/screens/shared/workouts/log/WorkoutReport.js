import { useNavigation } from '@react-navigation/native';

import {
  AppIcon,
  AppText,
  Column,
  ListRow,
  RowGroup,
  SectionHeading,
  StatStrip,
  SurfaceCard,
} from '../../../../components';
import { findLogRecord, listLogRecords } from '../../../../src/domain/workouts/exerciseProgress';
import { formatSet } from '../../../../src/domain/workouts/formatting';
import {
  computeDurationMinutes,
  computeVolumeKg,
  getExerciseIds,
  getExerciseSets,
} from '../../../../src/domain/workouts/logs';
import { formatLongDate, formatMinutes, formatTime } from '../../../../src/utils/dates';
import { formatNumber } from '../../../../src/utils/numbers';
import ExerciseIcon from '../ExerciseIcon';
import WorkoutRecords from './WorkoutRecords';

const NoteCard = ({ note, onEdit }) => {
  if (note) {
    return (
      <SurfaceCard onPress={onEdit}>
        <Column gap="xs">
          <AppText variant="label" color="textSubtle">
            Note
          </AppText>
          <AppText>{note}</AppText>
        </Column>
      </SurfaceCard>
    );
  }
  return onEdit ? (
    <RowGroup>
      <ListRow
        leading={<AppIcon name="create-outline" color="textSubtle" />}
        title="Add a note"
        titleVariant="body"
        titleColor="textSubtle"
        onPress={onEdit}
      />
    </RowGroup>
  ) : null;
};

/** The body of the workout summary and of a saved log. `report` is the data of `useWorkoutReport`. */
const WorkoutReport = ({
  memberId,
  report: { log, exercisesById, progressById },
  title,
  isReadOnly = false,
}) => {
  const navigation = useNavigation();
  const openHistory = exerciseId => navigation.push('ExerciseHistory', { memberId, exerciseId });
  const exercises = getExerciseIds(log).map(exerciseId => exercisesById.get(exerciseId));

  return (
    <>
      <Column>
        <AppText variant="label" color="textSubtle">
          {`${formatLongDate(log.startedAt)} · ${formatTime(log.startedAt)}`}
        </AppText>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </Column>
      <StatStrip
        stats={[
          { label: 'Time', value: formatMinutes(computeDurationMinutes(log)) },
          { label: 'Volume', value: `${formatNumber(computeVolumeKg(log), 0)} kg` },
          { label: 'Sets', value: log.sets.length },
        ]}
      />
      <WorkoutRecords records={listLogRecords(log, progressById)} onOpenExercise={openHistory} />
      <SectionHeading title={isReadOnly ? 'Exercises' : 'What you did'} />
      <RowGroup>
        {exercises.map(exercise => (
          <ListRow
            key={exercise.id}
            leading={
              <ExerciseIcon
                exercise={exercise}
                isRecord={Boolean(findLogRecord(progressById.get(exercise.id), log.id))}
              />
            }
            title={exercise.name}
            subtitle={getExerciseSets(log, exercise.id)
              .map(set => formatSet(set, { isCompact: true }))
              .join(' · ')}
            subtitleLineLimit={0}
            onPress={() => openHistory(exercise.id)}
          />
        ))}
      </RowGroup>
      <NoteCard
        note={log.note}
        onEdit={isReadOnly ? null : () => navigation.navigate('WorkoutNote', { log })}
      />
    </>
  );
};

export default WorkoutReport;
