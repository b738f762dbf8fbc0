import { connectDevice, syncDevice } from '../api/devices';
import fieldLimits from '../api/fieldLimits.json';
import { createDeviceError, HEALTH_STORE } from '../domain/devices';

const ACCESS_STORAGE_NAME = 'hasHealthStoreAccess';
const BATCH_SIZE = fieldLimits.DeviceSyncInput.records.maxItems;

/** Access belongs to one phone, and a HealthKit query before the permission request crashes. */
export const hasHealthStoreAccess = ({ userStorage }) => userStorage.readValue(ACCESS_STORAGE_NAME);

export const clearHealthStoreAccess = ({ userStorage }) =>
  userStorage.removeValue(ACCESS_STORAGE_NAME);

export const connectHealthStore = async ({ adapters: { healthStore }, api, userStorage }) => {
  if (!(await healthStore.isAvailable())) {
    throw createDeviceError('health_store_unavailable', `${healthStore.kind} is unavailable`);
  }
  if (!(await healthStore.requestAccess())) {
    throw createDeviceError('health_access_denied', `${healthStore.kind} has no readable type`);
  }
  await connectDevice(api, HEALTH_STORE);
  await userStorage.writeValue(ACCESS_STORAGE_NAME, true);
};

const uploadRecords = async (api, records) => {
  const hasMore = records.length > BATCH_SIZE;
  await syncDevice(api, HEALTH_STORE, { records: records.slice(0, BATCH_SIZE), hasMore });
  if (hasMore) {
    await uploadRecords(api, records.slice(BATCH_SIZE));
  }
};

export const syncHealthStore = async (session, since) => {
  try {
    await uploadRecords(session.api, await session.adapters.healthStore.pullMeasurements(since));
  } catch (error) {
    if (error.code === 'health_access_revoked') {
      await clearHealthStoreAccess(session);
    }
    throw error;
  }
};
