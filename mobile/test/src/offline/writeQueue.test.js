import { ApiError } from '../../../src/api/errors';
import { createUserStorage } from '../../../src/offline/userStorage';
import { createWriteQueue } from '../../../src/offline/writeQueue';
import { createFakeStorage } from '../../fakes/createFakeStorage';

const startQueue = async (sendEntry, storage = createFakeStorage()) => {
  const queue = await createWriteQueue({
    userStorage: createUserStorage(storage, 'user'),
    sendEntry,
  });
  queue.start();
  return queue;
};

const enqueueAndSettle = async (queue, recordId, fields) => {
  await queue.enqueueWrite({ type: 'note', recordId, payload: recordId, ...fields });
  await jest.advanceTimersByTimeAsync(0);
};

const getSentPayloads = sendEntry => sendEntry.mock.calls.map(([entry]) => entry.payload);

const getEntries = queue => queue.store.getState().entries;

const networkError = new ApiError({ code: 'network_error' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the write queue', () => {
  it('removes an entry once it is sent', async () => {
    const queue = await startQueue(jest.fn());

    await enqueueAndSettle(queue, 'a');

    expect(getEntries(queue)).toEqual([]);
  });

  it.each([null, 401, 429, 503])('keeps an entry after status %s', async status => {
    const queue = await startQueue(jest.fn().mockRejectedValue(new ApiError({ status })));

    await enqueueAndSettle(queue, 'a');

    expect(getEntries(queue)).toMatchObject([{ recordId: 'a', failureCode: null }]);
  });

  it('doubles the delay between retries', async () => {
    const sendEntry = jest.fn().mockRejectedValue(networkError);
    await enqueueAndSettle(await startQueue(sendEntry), 'a');

    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

    expect(sendEntry).toHaveBeenCalledTimes(4);
  });

  it('marks an entry as failed after a 422 and stops sending it', async () => {
    const sendEntry = jest
      .fn()
      .mockRejectedValue(new ApiError({ status: 422, code: 'invalid_input' }));
    const queue = await startQueue(sendEntry);

    await enqueueAndSettle(queue, 'a');
    queue.flushEntries();

    expect(getEntries(queue)).toMatchObject([{ failureCode: 'invalid_input' }]);
    expect(sendEntry).toHaveBeenCalledTimes(1);
  });

  it('sends other records while one keeps failing', async () => {
    const queue = await startQueue(
      ({ recordId }) => recordId === 'a' && Promise.reject(networkError),
    );

    await enqueueAndSettle(queue, 'a');
    await enqueueAndSettle(queue, 'b');

    expect(getEntries(queue)).toMatchObject([{ recordId: 'a' }]);
  });

  it('holds an entry until the earlier ones with its order key are sent', async () => {
    const sendEntry = jest.fn().mockRejectedValue(networkError);
    const queue = await startQueue(sendEntry);

    await enqueueAndSettle(queue, 'a', { orderKey: 'thread' });
    await enqueueAndSettle(queue, 'b', { orderKey: 'thread' });

    expect(getSentPayloads(sendEntry)).toEqual(['a', 'a']);
  });

  it('sends an edit that was made while its record was being sent', async () => {
    let finishFirstSend;
    const sendEntry = jest
      .fn()
      .mockReturnValueOnce(new Promise(resolve => (finishFirstSend = resolve)));
    const queue = await startQueue(sendEntry);
    await enqueueAndSettle(queue, 'a', { payload: 'original' });

    await enqueueAndSettle(queue, 'a', { payload: 'edited' });
    finishFirstSend();
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentPayloads(sendEntry)).toEqual(['original', 'edited']);
  });

  it('sends no further entry once it is stopped', async () => {
    const sendEntry = jest.fn().mockRejectedValue(networkError);
    const queue = await startQueue(sendEntry);
    await enqueueAndSettle(queue, 'a', { orderKey: 'thread' });
    await enqueueAndSettle(queue, 'b', { orderKey: 'thread' });
    sendEntry.mockReset();
    queue.store.subscribe(({ entries }) => entries.length === 1 && queue.stop());

    queue.flushEntries();
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentPayloads(sendEntry)).toEqual(['a']);
  });

  it('rejects a write that storage refuses', async () => {
    const storage = {
      ...createFakeStorage(),
      setItem: () => Promise.reject(new Error('Disk is full')),
    };
    const queue = await startQueue(jest.fn(), storage);

    await expect(enqueueAndSettle(queue, 'a')).rejects.toThrow('Disk is full');
  });
});
