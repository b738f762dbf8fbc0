import moment from 'moment';

/**
 * Helpers for last-write-wins records, whose queue payload is the whole record or, for a deletion,
 * the record with `isDeleted: true`.
 */

/**
 * Returns the `updatedAt` of a new write: now, but never earlier than the version being edited.
 * `previousUpdatedAt` is returned verbatim, because parsing would drop the server's microseconds.
 */
export const createUpdatedAt = previousUpdatedAt =>
  moment().isAfter(previousUpdatedAt ?? 0) ? moment().toISOString() : previousUpdatedAt;

/** Returns the queued records, deletions included, each with a `syncStatus` of `queued` or `failed`. */
export const getQueuedRecords = entries =>
  entries.map(({ payload, failureCode }) => ({
    ...payload,
    syncStatus: failureCode ? 'failed' : 'queued',
  }));

/** Sends a queued record and resolves to the server's version of it, or to a deletion. */
export const sendRecordWrite = async (api, record, { putRecord, deleteRecord }) => {
  if (record.isDeleted) {
    await deleteRecord(api, record);
    return record;
  }
  try {
    return await putRecord(api, record);
  } catch (error) {
    // A newer deletion won; that is a result, not a failure.
    if (error.code === 'record_deleted') {
      return { ...record, isDeleted: true };
    }
    throw error;
  }
};
