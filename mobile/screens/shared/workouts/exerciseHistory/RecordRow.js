import { ListRow } from '../../../../components';
import { formatSet } from '../../../../src/domain/workouts/formatting';
import { formatDay } from '../../../../src/utils/dates';
import { joinDetails } from '../../../../src/utils/text';
import ExerciseIcon from '../ExerciseIcon';
import ResultValue from '../ResultValue';

const RecordRow = ({ result, progress: { exercise, metric, best }, onOpenLog }) => {
  const details = [
    result.set.weightKg > 0 && formatSet(result.set),
    result === best ? 'Current best' : !result.previousBest && 'First record',
  ];
  return (
    <ListRow
      leading={<ExerciseIcon exercise={exercise} metric={metric} isRecord={result.isRecord} />}
      title={formatDay(result.date)}
      subtitle={joinDetails(details)}
      trailing={<ResultValue metric={metric} result={result} />}
      onPress={() => onOpenLog(result.logId)}
    />
  );
};

export default RecordRow;
