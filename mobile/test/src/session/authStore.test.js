import { createAuthStore } from '../../../src/session/authStore';
import { readCredentials } from '../../../src/session/credentials';
import { registerCleanup } from '../../support/cleanups';
import { createDevice } from '../../support/device';
import { YEAR_MS } from '../../support/durations';
import { setUpServer } from '../../support/server';

const server = setUpServer();
let adapters;
let authStore;
let member;

beforeEach(async () => {
  ({ adapters } = await createDevice(server));
  member = await server.createUser();
  authStore = createAuthStore(adapters);
  authStore.subscribe(({ session }) => session && registerCleanup(session.stop));
});

const getSession = () => authStore.getState().session;

const signIn = async user => {
  await authStore.getState().signIn(user);
  return getSession();
};

const refreshTokens = ({ tokenManager }) =>
  tokenManager.refreshAccessToken(tokenManager.getAccessToken());

/** Stops the session as the end of a background task does, which keeps its tokens. */
const stopSession = () => {
  getSession().stop();
  authStore.setState({ session: null });
};

describe('overlapping sign-ins', () => {
  it('start one session', async () => {
    const sessions = await Promise.all([signIn(member), signIn(member)]);

    expect(new Set(sessions).size).toBe(1);
  });

  it('keep the signed-in user when the response for another arrives late', async () => {
    const { email, password } = await server.createUser();
    const lateResponse = await server.client.post('/auth/login', { email, password });
    await signIn(member);

    await authStore.getState().startSession(lateResponse);

    expect(getSession().userId).toBe(member.id);
    expect(await readCredentials(adapters.keychain)).toMatchObject({ userId: member.id });
  });
});

describe('a late token refresh of a stopped session', () => {
  it('leaves the next user’s tokens in the keychain', async () => {
    const stoppedSession = await signIn(await server.createUser());
    stopSession();
    await signIn(member);

    await refreshTokens(stoppedSession);

    expect(await readCredentials(adapters.keychain)).toMatchObject({ userId: member.id });
  });

  it('leaves the next user signed in when it is rejected', async () => {
    const stoppedSession = await signIn(await server.createUser());
    stopSession();
    await server.setTime(server.getTime() + 2 * YEAR_MS);
    await signIn(member);

    await expect(refreshTokens(stoppedSession)).rejects.toMatchObject({ status: 401 });

    expect(getSession()?.userId).toBe(member.id);
  });
});

it('stores no response that arrives after sign-out', async () => {
  const { queryClient, userStorage } = await signIn(member);
  let resolveResponse;
  const pendingFetch = queryClient.fetchQuery({
    queryKey: ['private'],
    queryFn: () => new Promise(resolve => (resolveResponse = resolve)),
  });
  await authStore.getState().signOut();

  resolveResponse('private data');
  await pendingFetch;

  // Writes are serial, so this one settles after any write of the cache.
  await userStorage.removeValue('unused');
  expect(await userStorage.readValuesByPrefix('cache/')).toEqual([]);
});

it('signs in and keeps the workout draft although a cached value is unreadable', async () => {
  const { storage } = adapters;
  await storage.setItem(`users/${member.id}/cache/["exercises"]`, '{"version":1,"val');
  await storage.setItem(`users/${member.id}/workoutDraft`, '{"version":1,"value":{"logId":"a"}}');

  const { draftStore } = await signIn(member);

  expect(draftStore.getState().draft).toEqual({ logId: 'a' });
});
