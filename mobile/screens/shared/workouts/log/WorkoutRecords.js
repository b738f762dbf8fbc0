import { ListRow, RowGroup } from '../../../../components';
import {
  formatGain,
  formatMetricValue,
  formatSet,
} from '../../../../src/domain/workouts/formatting';
import { joinDetails } from '../../../../src/utils/text';
import ExerciseIcon from '../ExerciseIcon';
import RecordHeroCard from '../RecordHeroCard';
import ResultValue from '../ResultValue';

const describeRecord = ({ metric, result }, describeChange) => {
  const change = result.previousBest ? describeChange(result.previousBest) : 'First record';
  return joinDetails([metric === 'est1rm' && formatSet(result.set), change]);
};

/** The personal bests of one workout, each with its old and new value. */
const WorkoutRecords = ({ records: [first, ...others], onOpenExercise }) => {
  if (!first) {
    return null;
  }
  const describeGain = ({ value }) =>
    `Up ${formatGain(first.metric, first.result.value - value)} from ${formatMetricValue(first.metric, value)}`;

  return (
    <>
      <RecordHeroCard
        overline={first.exercise.name}
        metric={first.metric}
        value={first.result.value}
        caption={describeRecord(first, describeGain)}
        onPress={() => onOpenExercise(first.exercise.id)}
      />
      {others.length > 0 && (
        <RowGroup>
          {others.map(record => (
            <ListRow
              key={record.exercise.id}
              leading={<ExerciseIcon exercise={record.exercise} isRecord />}
              title={record.exercise.name}
              subtitle={describeRecord(
                record,
                ({ value }) => `Was ${formatMetricValue(record.metric, value)}`,
              )}
              trailing={<ResultValue metric={record.metric} result={record.result} />}
              onPress={() => onOpenExercise(record.exercise.id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};

export default WorkoutRecords;
