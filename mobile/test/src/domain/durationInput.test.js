import { createDurationParser } from '../../../src/domain/durationInput';

const parseDuration = createDurationParser({ minimum: 0, maximum: 3600 });

describe('createDurationParser', () => {
  it.each([
    [135, 135],
    ['2:15', 135],
    ['3:', 180],
    [':90', 90],
  ])('parses %p as %p seconds', (input, expected) => {
    expect(parseDuration(input)).toEqual({ value: expected });
  });

  it.each([null, ':', '60:01'])('names the allowed range for %p', input => {
    expect(parseDuration(input)).toEqual({ error: 'Enter a time between 0:00 and 1:00:00.' });
  });

  it('rejects fractional minutes', () => {
    expect(parseDuration('2,5:')).toEqual({ error: 'Enter a whole number.' });
  });
});
