import { computeInputKcal, FOOD_PARSERS } from '../../../../src/domain/nutrition/inputs';

describe('food inputs', () => {
  it.each(['', '0', '5001'])('rejects the portion %j', input => {
    expect(FOOD_PARSERS.grams(input)).toEqual({ error: 'Enter an amount between 1 and 5000 g.' });
  });

  it('rejects a negative macro', () => {
    expect(FOOD_PARSERS.fatG('-1')).toEqual({ error: 'Enter an amount between 0 and 5000 g.' });
  });

  it('counts a blank macro as 0 g', () => {
    expect(computeInputKcal({ proteinG: '30', carbsG: '', fatG: ' ' }, FOOD_PARSERS)).toBe(120);
  });

  it('computes no kcal while a macro is invalid', () => {
    expect(computeInputKcal({ proteinG: '3o', carbsG: '5', fatG: '1' }, FOOD_PARSERS)).toBeNull();
  });
});
