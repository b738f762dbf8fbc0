import { createStore } from 'zustand/vanilla';

import { isTransientError } from '../api/errors';
import { createSerialExecutor } from '../utils/serialExecutor';

const STORAGE_NAME = 'writeQueue';
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * @typedef {object} QueueEntry The latest unsent write of one record.
 * @property {string} type Selects the handler that sends the entry.
 * @property {string} recordId
 * @property {string} orderKey Entries with the same key are sent one at a time, oldest first.
 * @property {object} payload
 * @property {string | null} failureCode The error code of a permanent rejection.
 */

/**
 * A durable queue of writes. `sendEntry(entry)` must be idempotent, because an entry is sent again
 * when its response is lost. The store's state is `{entries, sendingIds}`.
 */
export const createWriteQueue = async ({ userStorage, sendEntry }) => {
  const storedEntries = (await userStorage.readValue(STORAGE_NAME)) ?? [];
  const store = createStore(() => ({ entries: storedEntries, sendingIds: [] }));
  const runSerially = createSerialExecutor();
  const activeOrderKeys = new Set();
  let isRunning = false;
  let retryTimeoutId = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  // Updates run serially and reach storage before the store, so the UI never shows an unsaved entry.
  const updateEntries = transformEntries =>
    runSerially(async () => {
      const entries = transformEntries(store.getState().entries);
      await userStorage.writeValue(STORAGE_NAME, entries);
      store.setState({ entries });
    });

  const scheduleRetry = () => {
    if (isRunning && retryTimeoutId === null) {
      retryTimeoutId = setTimeout(flushEntries, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  };

  const cancelRetry = () => {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = null;
  };

  /** Resolves to null on success or to the code of a permanent rejection; rejects if a retry can succeed. */
  const attemptSend = async entry => {
    store.setState(({ sendingIds }) => ({ sendingIds: [...sendingIds, entry.recordId] }));
    try {
      await sendEntry(entry);
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      return null;
    } catch (error) {
      if (isTransientError(error) || error.status === 401) {
        throw error;
      }
      return error.code ?? 'unexpected_error';
    } finally {
      store.setState(({ sendingIds }) => ({
        sendingIds: sendingIds.filter(id => id !== entry.recordId),
      }));
    }
  };

  const findNextEntry = orderKey =>
    isRunning &&
    store.getState().entries.find(entry => entry.orderKey === orderKey && !entry.failureCode);

  const drainEntries = async orderKey => {
    activeOrderKeys.add(orderKey);
    try {
      for (let entry = findNextEntry(orderKey); entry; entry = findNextEntry(orderKey)) {
        const failureCode = await attemptSend(entry);
        // After `stop`, a newer queue may own the stored entries.
        if (!isRunning) {
          return;
        }
        const replacement = failureCode ? [{ ...entry, failureCode }] : [];
        await updateEntries(entries =>
          entries.flatMap(other => (other === entry ? replacement : [other])),
        );
      }
    } catch {
      scheduleRetry();
    } finally {
      activeOrderKeys.delete(orderKey);
    }
  };

  const flushEntries = () => {
    cancelRetry();
    for (const { orderKey } of store.getState().entries) {
      if (!activeOrderKeys.has(orderKey)) {
        drainEntries(orderKey);
      }
    }
  };

  return {
    store,
    flushEntries,
    /** Replaces any queued write of the same record. Resolves once the entry is stored. */
    enqueueWrite: async ({ type, recordId, orderKey = recordId, payload }) => {
      await updateEntries(entries => [
        ...entries.filter(entry => entry.recordId !== recordId),
        { type, recordId, orderKey, payload, failureCode: null },
      ]);
      flushEntries();
    },
    discardWrite: recordId =>
      updateEntries(entries => entries.filter(entry => entry.recordId !== recordId)),
    start: () => {
      isRunning = true;
      flushEntries();
    },
    stop: () => {
      isRunning = false;
      cancelRetry();
    },
  };
};
