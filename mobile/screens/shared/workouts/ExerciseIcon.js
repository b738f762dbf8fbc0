import { IconTile } from '../../../components';
import { METRICS_BY_UNIT } from '../../../src/domain/workouts/exerciseProgress';
import { METRIC_FORMATS } from '../../../src/domain/workouts/formatting';

const ExerciseIcon = ({ exercise, metric = METRICS_BY_UNIT[exercise.unit], isRecord = false }) =>
  isRecord ? (
    <IconTile icon="trophy" tone="personalBest" />
  ) : (
    <IconTile icon={METRIC_FORMATS[metric].icon} />
  );

export default ExerciseIcon;
