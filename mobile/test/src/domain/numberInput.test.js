import { parseDecimalInput } from '../../../src/domain/numberInput';

describe('parseDecimalInput', () => {
  it.each([
    ['62,5', 62.5],
    ['62.5', 62.5],
    [' 62.5 ', 62.5],
    ['.5', 0.5],
    ['62.', 62],
    ['0', 0],
    ['−20', -20],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1\u00A0250', 1250],
    ['６２．５', 62.5],
    ['٦٢٫٥', 62.5],
  ])('reads %j as %f', (text, value) => {
    expect(parseDecimalInput(text)).toEqual({ value });
  });

  it.each(['1,250', '1.250'])('names the ambiguity of %j in a decimal field', text => {
    expect(parseDecimalInput(text)).toEqual({
      error: 'Use no thousands separator and at most two decimals.',
    });
  });

  it.each(['2,000', '2.000', '2 000', '2000.0'])('reads %j as 2000 in an integer field', text => {
    expect(parseDecimalInput(text, { isInteger: true })).toEqual({ value: 2000 });
  });

  it('rejects a fraction in an integer field', () => {
    expect(parseDecimalInput('5,5', { isInteger: true })).toEqual({
      error: 'Enter a whole number.',
    });
  });

  it.each(['12abc', '1e3', '0x10', 'Infinity', '-', '.', '1,2,3'])('rejects %j', text => {
    expect(parseDecimalInput(text)).toEqual({ error: 'Enter a number, using digits only.' });
  });

  it('reads blank text as null', () => {
    expect(parseDecimalInput('  ')).toEqual({ value: null });
  });

  it('returns a prefilled number unchanged', () => {
    expect(parseDecimalInput(1.125)).toEqual({ value: 1.125 });
  });
});
