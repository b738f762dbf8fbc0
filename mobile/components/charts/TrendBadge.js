import StatusBadge from '../primitives/StatusBadge';

const MIN_DISPLAYED_CHANGE = 0.05;

/** The change from the first to the last of `points`, as in "+5 kg in 3 months". */
const TrendBadge = ({ points, range, formatValue, increaseTone = 'neutral' }) => {
  const change = points.length > 1 ? points.at(-1).value - points[0].value : 0;
  if (Math.abs(change) < MIN_DISPLAYED_CHANGE) {
    return null;
  }
  const amount = `${formatValue(Math.abs(change))} ${range.description}`;
  return change > 0 ? (
    <StatusBadge tone={increaseTone} icon="trending-up" label={`+${amount}`} />
  ) : (
    <StatusBadge icon="trending-down" label={`−${amount}`} />
  );
};

export default TrendBadge;
