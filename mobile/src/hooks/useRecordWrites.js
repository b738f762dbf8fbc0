import { useSession } from '../context/SessionContext';
import { createUpdatedAt } from '../offline/queuedRecords';

/** Queues writes of last-write-wins records of `type`. Each function resolves once the write is stored. */
export const useRecordWrites = type => {
  const { writeQueue } = useSession();

  const enqueueRecord = ({ syncStatus, ...record }) =>
    writeQueue.enqueueWrite({
      type,
      recordId: record.id,
      payload: { ...record, updatedAt: createUpdatedAt(record.updatedAt) },
    });

  return {
    saveRecord: record => enqueueRecord({ ...record, isDeleted: false }),
    deleteRecord: record => enqueueRecord({ ...record, isDeleted: true }),
    discardWrite: record => writeQueue.discardWrite(record.id),
  };
};
