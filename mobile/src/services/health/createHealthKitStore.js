const QUANTITY_TYPES = [
  { metric: 'weightKg', identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', factor: 1 },
  // HealthKit's percent unit is a fraction between 0 and 1.
  {
    metric: 'bodyFatPct',
    identifier: 'HKQuantityTypeIdentifierBodyFatPercentage',
    unit: '%',
    factor: 100,
  },
  {
    metric: 'restingHr',
    identifier: 'HKQuantityTypeIdentifierRestingHeartRate',
    unit: 'count/min',
    factor: 1,
  },
];

/** The `WearableSource` of iOS. `healthKit` is the `@kingstinct/react-native-healthkit` module. */
export const createHealthKitStore = healthKit => {
  const queryRecords = async options => {
    const recordLists = await Promise.all(
      QUANTITY_TYPES.map(async ({ metric, identifier, unit, factor }) => {
        const samples = await healthKit.queryQuantitySamples(identifier, { ...options, unit });
        return samples.map(({ uuid, quantity, startDate }) => ({
          externalId: uuid,
          metric,
          value: quantity * factor,
          takenAt: startDate.toISOString(),
        }));
      }),
    );
    return recordLists.flat();
  };

  return {
    kind: 'healthKit',
    isAvailable: async () => healthKit.isHealthDataAvailable(),
    requestAccess: async () => {
      await healthKit.requestAuthorization({ toRead: QUANTITY_TYPES.map(type => type.identifier) });
      // iOS reports a denied read permission only as empty results.
      return (await queryRecords({ limit: 1 })).length > 0;
    },
    pullMeasurements: since =>
      queryRecords({ limit: 0, filter: { date: { startDate: new Date(since) } } }),
  };
};
