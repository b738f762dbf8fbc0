import { parseArgs } from 'node:util';

import { PHONES } from '../automation/phones.js';

const selectValues = (optionName, value, allowedValues) => {
  if (value === undefined) {
    return allowedValues;
  }
  if (!allowedValues.includes(value)) {
    throw new Error(`--${optionName} must be ${allowedValues.join(' or ')}, got ${value}`);
  }
  return [value];
};

/** Parses `[filter ...] [--size=regular|small] [--scheme=light|dark]`. */
export const parseOptions = () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string' }, scheme: { type: 'string' } },
  });
  const sizes = selectValues('size', values.size, Object.keys(PHONES));
  const schemes = selectValues('scheme', values.scheme, ['light', 'dark']);
  return {
    filters: positionals,
    variants: sizes.flatMap(size => schemes.map(scheme => ({ size, scheme }))),
  };
};
