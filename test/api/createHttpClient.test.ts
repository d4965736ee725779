import {createHttpClient} from '../../src/api/createHttpClient';
import {createTokenStore} from '../../src/api/createTokenStore';
import {createFakeSecureStorage} from '../fakes/createFakeSecureStorage';
import {createErrorResponse, startFakeApi} from '../support/startFakeApi';

const STALE_TOKENS = {accessToken: 'stale', refreshToken: 'first'};
const FRESH_TOKENS = {accessToken: 'fresh', refreshToken: 'second'};
const UNAUTHENTICATED = createErrorResponse(401, 'UNAUTHENTICATED');

async function setUpClient(refreshRoute: unknown = FRESH_TOKENS) {
  const api = await startFakeApi({
    'GET /home': {},
    'GET /me': ({headers}) =>
      headers.authorization === 'Bearer fresh' ? {} : UNAUTHENTICATED,
    'POST /auth/refresh': refreshRoute,
  });
  const keychain = createFakeSecureStorage({
    sessionTokens: JSON.stringify(STALE_TOKENS),
  });
  const tokenStore = createTokenStore(keychain);
  const onSessionExpired = jest.fn();
  const client = createHttpClient({
    baseUrl: api.url,
    tokenStore,
    getInstallationId: () => 'installation',
    onSessionExpired,
  });
  const readStoredTokens = () => createTokenStore(keychain).loadTokens();
  return {
    api,
    client,
    keychain,
    tokenStore,
    onSessionExpired,
    readStoredTokens,
  };
}

test('shares one refresh among parallel 401s', async () => {
  const {api, client} = await setUpClient();

  await Promise.all([client.get('/me'), client.get('/me'), client.get('/me')]);

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('stores the rotated tokens in the keychain', async () => {
  const {client, readStoredTokens} = await setUpClient();

  await client.get('/me');

  expect(await readStoredTokens()).toEqual(FRESH_TOKENS);
});

test('completes a request when the keychain cannot store the rotated tokens', async () => {
  const {client, keychain} = await setUpClient();
  keychain.setWritesFailing(true);

  await expect(client.get('/me')).resolves.toMatchObject({status: 200});
});

test('ends the session when the refresh token is refused', async () => {
  const {client, onSessionExpired, readStoredTokens} =
    await setUpClient(UNAUTHENTICATED);

  await expect(client.get('/me')).rejects.toMatchObject({status: 401});

  expect(onSessionExpired).toHaveBeenCalled();
  expect(await readStoredTokens()).toBeNull();
});

test('keeps the session when the connection drops during a refresh', async () => {
  const {api, client, onSessionExpired, readStoredTokens} = await setUpClient(
    () => api.setReachable(false),
  );

  await expect(client.get('/me')).rejects.toThrow();

  expect(onSessionExpired).not.toHaveBeenCalled();
  expect(await readStoredTokens()).toEqual(STALE_TOKENS);
});

test('keeps the session when the server is unavailable during a refresh', async () => {
  const {client, readStoredTokens} = await setUpClient(
    createErrorResponse(503, 'SERVICE_UNAVAILABLE'),
  );

  await expect(client.get('/me')).rejects.toMatchObject({status: 503});

  expect(await readStoredTokens()).toEqual(STALE_TOKENS);
});

test('discards refreshed tokens that arrive after a sign-out', async () => {
  const {client, tokenStore, readStoredTokens} = await setUpClient(async () => {
    await tokenStore.saveTokens(null);
    return FRESH_TOKENS;
  });

  await expect(client.get('/me')).rejects.toThrow();

  expect(await readStoredTokens()).toBeNull();
});

test('sends a public request without waiting for a slow keychain', async () => {
  const {client, keychain} = await setUpClient();
  keychain.pauseReads();

  const response = await client.get('/home', {isPublic: true});

  expect(response.status).toBe(200);
});

test('reads the keychain again after a failed read', async () => {
  const {client, keychain} = await setUpClient();
  keychain.setReadsFailing(true);
  await expect(client.get('/me')).rejects.toThrow();
  keychain.setReadsFailing(false);

  await expect(client.get('/me')).resolves.toMatchObject({status: 200});
});
