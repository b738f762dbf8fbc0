import { formatClockDuration } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/numbers';
import { findSetToBeat, MAX_ESTIMATE_REPS } from './scoring';

const METERS_PER_KM = 1000;

const splitDistance = meters =>
  meters >= METERS_PER_KM
    ? { value: formatNumber(meters / METERS_PER_KM, 3), unit: 'km' }
    : { value: formatNumber(meters), unit: 'm' };

/** How each metric is named and written. `splitValue` returns the number's text and its unit. */
export const METRIC_FORMATS = {
  est1rm: {
    label: 'Est. 1RM',
    bestLabel: 'Best est. 1RM',
    icon: 'barbell',
    splitValue: kg => ({ value: formatNumber(kg), unit: 'kg' }),
    formatAxisValue: kg => formatNumber(kg),
  },
  maxTime: {
    label: 'Time',
    bestLabel: 'Longest time',
    icon: 'stopwatch',
    splitValue: seconds => ({ value: formatClockDuration(seconds), unit: '' }),
    formatAxisValue: formatClockDuration,
  },
  maxDistance: {
    label: 'Distance',
    bestLabel: 'Longest distance',
    icon: 'speedometer',
    splitValue: splitDistance,
    formatAxisValue: meters => formatMetricValue('maxDistance', meters),
  },
  maxReps: {
    label: 'Reps',
    bestLabel: 'Most reps',
    icon: 'body',
    splitValue: reps => ({ value: formatNumber(reps), unit: reps === 1 ? 'rep' : 'reps' }),
    formatAxisValue: reps => formatNumber(reps),
  },
};

/** "122.5 kg", "2:15", "5.2 km" or "14 reps" */
export const formatMetricValue = (metric, amount) => {
  const { value, unit } = METRIC_FORMATS[metric].splitValue(amount);
  return `${value} ${unit}`.trim();
};

/** `formatMetricValue`, with an estimate named as one: "122.5 kg est. 1RM". */
export const formatResult = (metric, value) =>
  `${formatMetricValue(metric, value)}${metric === 'est1rm' ? ' est. 1RM' : ''}`;

const isHiddenByRounding = gain => formatNumber(gain) === '0';

/** "5.8 kg", or "<0.1 kg" for a gain that rounding would hide. */
export const formatGain = (metric, gain) =>
  metric === 'est1rm' && isHiddenByRounding(gain) ? '<0.1 kg' : formatMetricValue(metric, gain);

/** "+5.8", "<0.1", "+0:15" or "+200 m" */
export const formatShortGain = (metric, gain) => {
  if (metric !== 'est1rm') {
    return `+${formatMetricValue(metric, gain)}`;
  }
  return isHiddenByRounding(gain) ? '<0.1' : `+${formatNumber(gain)}`;
};

/** "105 kg × 5" ("105 × 5" with `isCompact`), "12 reps", "2:15" or "5.2 km" */
export const formatSet = ({ weightKg, reps, seconds, meters }, { isCompact = false } = {}) => {
  if (!reps) {
    return meters
      ? formatMetricValue('maxDistance', meters)
      : formatMetricValue('maxTime', seconds);
  }
  return weightKg > 0
    ? `${formatNumber(weightKg, 2)}${isCompact ? '' : ' kg'} × ${reps}`
    : formatCount(reps, 'rep');
};

/** Describes the smallest set that beats the personal best, at `plannedReps` if they give an estimate. */
export const formatSetToBeat = ({ metric, personalBest }, plannedReps) => {
  if (metric === 'maxDistance') {
    return `Over ${formatSet(personalBest.set)}`;
  }
  if (metric === 'maxTime') {
    return formatSet({ seconds: personalBest.value + 1 });
  }
  const reps =
    plannedReps >= 1 && plannedReps <= MAX_ESTIMATE_REPS ? plannedReps : personalBest.set.reps;
  return formatSet(findSetToBeat(personalBest.set, reps));
};

/** A plan item's target: "3 × 5 at 100 kg", "3 × 12", "3 × 1:00" or "1 × 2 km". */
export const formatTarget = ({ sets, reps, load, seconds, meters }) => {
  if (!reps) {
    return `${sets} × ${formatSet({ seconds, meters })}`;
  }
  return `${sets} × ${reps}${load ? ` at ${formatNumber(load, 2)} kg` : ''}`;
};

/** Returns the `{title, message}` of the one toast for a workout's detected personal bests. */
export const describePersonalBests = personalBests => {
  const areFirstRecords = personalBests.every(({ previousValue }) => previousValue === null);
  if (personalBests.length > 1) {
    return {
      title: `${personalBests.length} ${areFirstRecords ? 'first records' : 'new personal bests!'}`,
      message: personalBests.map(({ exercise }) => exercise.name).join(' · '),
    };
  }
  const [{ exercise, metric, value, previousValue }] = personalBests;
  const result = `${exercise.name} · ${formatResult(metric, value)}`;
  return areFirstRecords
    ? { title: 'First record', message: result }
    : {
        title: 'New personal best!',
        message: `${result} (${formatShortGain(metric, value - previousValue)})`,
      };
};
