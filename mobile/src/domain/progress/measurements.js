import fieldLimits from '../../api/fieldLimits.json';
import { formatNumber } from '../../utils/numbers';
import { createNumberParser } from '../fieldParsers';

const VALUE_LIMITS = fieldLimits.MeasurementInput.value['x-limitsByMetric'];

/** `noun` completes a field error, as in "Enter a weight between 20 and 400 kg." */
export const BODY_METRICS = {
  weightKg: { label: 'Weight', noun: 'a weight', unit: 'kg', icon: 'scale' },
  bodyFatPct: { label: 'Body fat', noun: 'a body fat value', unit: '%', icon: 'pie-chart' },
  waistCm: { label: 'Waist', noun: 'a waist size', unit: 'cm', icon: 'body' },
  hipCm: { label: 'Hips', noun: 'a hip size', unit: 'cm', icon: 'body' },
  chestCm: { label: 'Chest', noun: 'a chest size', unit: 'cm', icon: 'body' },
  armCm: { label: 'Arm', noun: 'an arm size', unit: 'cm', icon: 'body' },
  thighCm: { label: 'Thigh', noun: 'a thigh size', unit: 'cm', icon: 'body' },
  restingHr: { label: 'Resting pulse', noun: 'a pulse', unit: 'bpm', icon: 'heart' },
};

export const DEFAULT_BODY_METRIC = 'weightKg';

export const BODY_METRIC_OPTIONS = Object.entries(BODY_METRICS).map(([value, { label }]) => ({
  value,
  label,
}));

export const splitMeasurement = (metric, value) => ({
  value: formatNumber(value, 2),
  unit: BODY_METRICS[metric].unit,
});

/** "85.5 kg" */
export const formatMeasurement = (metric, amount) => {
  const { value, unit } = splitMeasurement(metric, amount);
  return `${value} ${unit}`;
};

/** A field parser for the plausible range of the form's `metric`. */
export const parseMeasurementValue = (input, { metric }) =>
  createNumberParser({ ...BODY_METRICS[metric], ...VALUE_LIMITS[metric] })(input);
