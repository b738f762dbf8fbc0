import moment from 'moment';

import { createDeviceError } from '../../domain/devices';

const RECORD_TYPES = [
  { metric: 'weightKg', recordType: 'Weight', getValue: record => record.weight.inKilograms },
  { metric: 'bodyFatPct', recordType: 'BodyFat', getValue: record => record.percentage },
  {
    metric: 'restingHr',
    recordType: 'RestingHeartRate',
    getValue: record => record.beatsPerMinute,
  },
];

/** The member can grant each type separately. */
const getReadableTypes = permissions =>
  RECORD_TYPES.filter(({ recordType }) =>
    permissions.some(item => item.accessType === 'read' && item.recordType === recordType),
  );

const createRevocationError = () =>
  createDeviceError('health_access_revoked', 'Health Connect read permission was revoked');

/** The `WearableSource` of Android. `healthConnect` is the `react-native-health-connect` module. */
export const createHealthConnectStore = healthConnect => {
  const readAllPages = async (type, options) => {
    const { records, pageToken } = await healthConnect.readRecords(type.recordType, options);
    const measurements = records.map(record => ({
      externalId: record.metadata.id,
      metric: type.metric,
      value: type.getValue(record),
      takenAt: record.time,
    }));
    return pageToken
      ? [...measurements, ...(await readAllPages(type, { ...options, pageToken }))]
      : measurements;
  };

  return {
    kind: 'healthConnect',
    isAvailable: async () =>
      (await healthConnect.getSdkStatus()) === healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE,
    requestAccess: async () => {
      await healthConnect.initialize();
      const permissions = await healthConnect.requestPermission(
        RECORD_TYPES.map(({ recordType }) => ({ accessType: 'read', recordType })),
      );
      return getReadableTypes(permissions).length > 0;
    },
    pullMeasurements: async since => {
      await healthConnect.initialize();
      const types = getReadableTypes(await healthConnect.getGrantedPermissions());
      if (types.length === 0) {
        throw createRevocationError();
      }
      const timeRangeFilter = {
        operator: 'between',
        startTime: moment(since).toISOString(),
        endTime: moment().toISOString(),
      };
      try {
        return (
          await Promise.all(types.map(type => readAllPages(type, { timeRangeFilter })))
        ).flat();
      } catch (error) {
        throw error.code === 'PERMISSION_ERROR' ? createRevocationError() : error;
      }
    },
  };
};
