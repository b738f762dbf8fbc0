import { formatNumber, sumBy } from '../../utils/numbers';

export const MACROS = [
  { field: 'proteinG', label: 'Protein', abbreviation: 'P', kcalPerGram: 4 },
  { field: 'carbsG', label: 'Carbs', abbreviation: 'C', kcalPerGram: 4 },
  { field: 'fatG', label: 'Fat', abbreviation: 'F', kcalPerGram: 9 },
];

/** Returns `{proteinG, carbsG, fatG}` with the result of `getValue(field)` for each. */
export const mapMacros = getValue =>
  Object.fromEntries(MACROS.map(({ field }) => [field, getValue(field)]));

export const computeMacroKcal = macros =>
  Math.round(100 * sumBy(MACROS, ({ field, kcalPerGram }) => macros[field] * kcalPerGram)) / 100;

/** Derives a null `kcal` from the macros, as the server does. */
export const resolveKcal = food => ({
  kcal: food.kcal ?? computeMacroKcal(food),
  isKcalAutomatic: food.kcal === null,
});

export const computeTotals = entries => ({
  kcal: sumBy(entries, entry => entry.kcal),
  ...mapMacros(field => sumBy(entries, entry => entry[field])),
});

export const formatKcal = kcal => `${formatNumber(kcal, 0)} kcal`;
