import { ApiError } from '../../../src/api/errors';
import { readCredentials } from '../../../src/session/credentials';
import { createTokenManager } from '../../../src/session/tokenManager';
import { createFakeKeychain } from '../../fakes/createFakeKeychain';

const ROTATED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

const setUpManager = (post = jest.fn().mockResolvedValue(ROTATED_TOKENS)) => {
  const keychain = createFakeKeychain();
  const onExpired = jest.fn();
  const credentials = { userId: 'user', accessToken: 'access-1', refreshToken: 'refresh-1' };
  return {
    post,
    keychain,
    onExpired,
    manager: createTokenManager({ publicApi: { post }, keychain, credentials, onExpired }),
  };
};

describe('refreshAccessToken', () => {
  it('shares one request between concurrent and late callers', async () => {
    const { manager, post } = setUpManager();

    await Promise.all([
      manager.refreshAccessToken('access-1'),
      manager.refreshAccessToken('access-1'),
    ]);
    await manager.refreshAccessToken('access-1');

    expect(post).toHaveBeenCalledTimes(1);
  });

  it('stores the rotated tokens in the keychain', async () => {
    const { manager, keychain } = setUpManager();

    await manager.refreshAccessToken('access-1');

    expect(await readCredentials(keychain)).toMatchObject(ROTATED_TOKENS);
  });

  it.each([
    ['expires the session when the server rejects the token', 401, 1],
    ['keeps the session after a timeout', null, 0],
  ])('%s', async (_title, status, expectedCallCount) => {
    const { manager, onExpired } = setUpManager(
      jest.fn().mockRejectedValue(new ApiError({ status })),
    );

    await expect(manager.refreshAccessToken('access-1')).rejects.toMatchObject({ status });

    expect(onExpired).toHaveBeenCalledTimes(expectedCallCount);
  });
});
