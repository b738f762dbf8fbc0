import { useNavigation } from '@react-navigation/native';

import {
  AppText,
  Column,
  ListRow,
  RowGroup,
  SectionHeading,
  StatStrip,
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
import { joinDetails } from '../../../../src/utils/text';
import ExerciseIcon from '../ExerciseIcon';
import NoteCard from './NoteCard';
import WorkoutRecords from './WorkoutRecords';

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
            subtitle={joinDetails(
              getExerciseSets(log, exercise.id).map(set => formatSet(set, { isCompact: true })),
            )}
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
