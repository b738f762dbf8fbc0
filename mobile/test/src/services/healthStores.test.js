import { createHealthConnectStore } from '../../../src/services/health/createHealthConnectStore';
import { createHealthKitStore } from '../../../src/services/health/createHealthKitStore';

const SINCE = '2027-01-01T00:00:00.000Z';
const TAKEN_AT = '2027-01-05T07:00:00.000Z';
const EXPECTED_RECORDS = [
  { externalId: 'a', metric: 'weightKg', value: 81.25, takenAt: TAKEN_AT },
  { externalId: 'b', metric: 'bodyFatPct', value: 20, takenAt: TAKEN_AT },
  { externalId: 'c', metric: 'restingHr', value: 58, takenAt: TAKEN_AT },
];

describe('HealthKit', () => {
  const createStore = samples =>
    createHealthKitStore({
      requestAuthorization: async () => true,
      queryQuantitySamples: async (_identifier, { unit }) =>
        samples
          .filter(sample => sample.unit === unit)
          .map(sample => ({ ...sample, startDate: new Date(TAKEN_AT) })),
    });

  it('converts the body fat fraction to a percentage and keeps the other units', async () => {
    const store = createStore([
      { uuid: 'a', quantity: 81.25, unit: 'kg' },
      { uuid: 'b', quantity: 0.2, unit: '%' },
      { uuid: 'c', quantity: 58, unit: 'count/min' },
    ]);

    expect(await store.pullMeasurements(SINCE)).toEqual(EXPECTED_RECORDS);
  });

  it('reports no access when every type is empty', async () => {
    expect(await createStore([]).requestAccess()).toBe(false);
  });

  it('reports access when one type has a sample', async () => {
    expect(await createStore([{ uuid: 'a', quantity: 80, unit: 'kg' }]).requestAccess()).toBe(true);
  });
});

describe('Health Connect', () => {
  const RECORDS_BY_TYPE = {
    Weight: {
      metadata: { id: 'a' },
      time: TAKEN_AT,
      weight: { inKilograms: 81.25, inGrams: 81250 },
    },
    BodyFat: { metadata: { id: 'b' }, time: TAKEN_AT, percentage: 20 },
    RestingHeartRate: { metadata: { id: 'c' }, time: TAKEN_AT, beatsPerMinute: 58 },
  };

  const createStore = (grantedTypes, overrides) => {
    const getPermissions = async () =>
      grantedTypes.map(recordType => ({ accessType: 'read', recordType }));
    return createHealthConnectStore({
      initialize: async () => true,
      requestPermission: getPermissions,
      getGrantedPermissions: getPermissions,
      readRecords: async recordType => ({ records: [RECORDS_BY_TYPE[recordType]] }),
      ...overrides,
    });
  };

  it('reads kilograms, a 0–100 percentage and beats per minute', async () => {
    expect(await createStore(Object.keys(RECORDS_BY_TYPE)).pullMeasurements(SINCE)).toEqual(
      EXPECTED_RECORDS,
    );
  });

  it('reads only the granted types', async () => {
    expect(await createStore(['BodyFat']).pullMeasurements(SINCE)).toEqual([EXPECTED_RECORDS[1]]);
  });

  it('follows pageToken to the last page', async () => {
    const readRecords = async (_recordType, { pageToken }) => ({
      records: [RECORDS_BY_TYPE.Weight],
      pageToken: pageToken ? '' : 'page-2',
    });

    expect(await createStore(['Weight'], { readRecords }).pullMeasurements(SINCE)).toHaveLength(2);
  });

  it('reports no access when no permission is granted', async () => {
    expect(await createStore([]).requestAccess()).toBe(false);
  });

  it('rejects a read after every permission was revoked', async () => {
    await expect(createStore([]).pullMeasurements(SINCE)).rejects.toMatchObject({
      code: 'health_access_revoked',
    });
  });
});
