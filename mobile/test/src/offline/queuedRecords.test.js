import { createUpdatedAt } from '../../../src/offline/queuedRecords';

const NOW = '2027-03-10T12:00:00.123Z';

beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }));
afterEach(() => jest.useRealTimers());

describe('createUpdatedAt', () => {
  it.each([null, undefined, '2027-03-10T11:00:00Z'])(
    'returns the current time after %s',
    previous => {
      expect(createUpdatedAt(previous)).toBe(NOW);
    },
  );

  it.each(['2027-03-10T12:05:00.123456Z', '2027-03-10T12:00:00.123456Z'])(
    'keeps the microseconds of the later version %s',
    previous => {
      expect(createUpdatedAt(previous)).toBe(previous);
    },
  );
});
