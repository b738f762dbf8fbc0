import fieldLimits from '../../api/fieldLimits.json';
import { createNumberParser, createTextParser, parseFields } from '../fieldParsers';
import { computeMacroKcal, mapMacros } from './macros';

const { FoodEntryInput: foodLimits, NutritionTargetInput: targetLimits } = fieldLimits;

const createGramsParser = limits => createNumberParser({ noun: 'an amount', unit: 'g', ...limits });

const createKcalParser = limits =>
  createNumberParser({ noun: 'calories', unit: 'kcal', ...limits });

/** A blank macro of a food is 0 g. */
const createFoodMacroParser = field => input => {
  const result = createGramsParser({ ...foodLimits[field], isOptional: true })(input);
  return result.value === null ? { value: 0 } : result;
};

export const FOOD_PARSERS = {
  name: createTextParser({ ...foodLimits.name, requiredMessage: 'Enter what you ate.' }),
  grams: createGramsParser(foodLimits.grams),
  ...mapMacros(createFoodMacroParser),
  kcal: createKcalParser({ ...foodLimits.kcal, isOptional: true }),
};

export const TARGET_PARSERS = {
  kcal: createKcalParser(targetLimits.kcal),
  ...mapMacros(field => createGramsParser(targetLimits[field])),
};

/** Returns the kcal of a form's macro fields, or null while one of them is invalid. */
export const computeInputKcal = (inputs, parsers) => {
  const { values, isValid } = parseFields(
    inputs,
    mapMacros(field => parsers[field]),
  );
  return isValid ? computeMacroKcal(values) : null;
};
