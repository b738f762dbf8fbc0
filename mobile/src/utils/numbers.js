// Absorbs binary representation error, so that 1.005 rounds as the decimal that it stands for.
const ROUNDING_EPSILON = 1e-9;

/** Rounds half up to at most `decimalCount` decimals and groups thousands: 2725.04 → "2,725". */
export const formatNumber = (value, decimalCount = 1) => {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * scale + ROUNDING_EPSILON) / scale;
  const [integerPart, decimals] = String(magnitude).split('.');
  const sign = value < 0 && magnitude > 0 ? '−' : '';
  return `${sign}${integerPart.replace(/\B(?=(\d{3})+$)/g, ',')}${decimals ? `.${decimals}` : ''}`;
};

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);
