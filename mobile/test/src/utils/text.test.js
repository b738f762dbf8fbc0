import { joinDetails } from '../../../src/utils/text';

describe('joinDetails', () => {
  it('leaves a breaking space only after a separator', () => {
    expect(joinDetails(['8 Jan', '15 sets'])).toBe('8\u00A0Jan\u00A0· 15\u00A0sets');
  });

  it('skips falsy details', () => {
    expect(joinDetails([false, 'Today', null])).toBe('Today');
  });
});
