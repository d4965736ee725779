import {createHttpClient} from '../../src/api/createHttpClient';
import {createTokenStore} from '../../src/api/createTokenStore';
import {createFakeSecureStorage} from '../fakes/createFakeSecureStorage';
import {FakeResponse, startFakeApi} from '../support/startFakeApi';

async function requestInbox(cacheControl = 'no-store') {
  const inbox = {unreadCount: 1};
  const api = await startFakeApi({
    'GET /inbox': ({headers}) => {
      const etag = `"${inbox.unreadCount}"`;
      const responseHeaders = {etag, 'Cache-Control': cacheControl};
      return headers['if-none-match'] === etag
        ? new FakeResponse(304, undefined, responseHeaders)
        : new FakeResponse(200, inbox, responseHeaders);
    },
  });
  const tokenStore = createTokenStore(createFakeSecureStorage());
  await tokenStore.saveTokens({accessToken: 'access', refreshToken: 'refresh'});
  const client = createHttpClient({
    baseUrl: api.url,
    tokenStore,
    getInstallationId: () => 'installation',
    onSessionExpired: jest.fn(),
  });
  await client.get('/inbox');
  return {api, client, tokenStore, inbox};
}

test('resolves a 304 with the stored body', async () => {
  const {client} = await requestInbox();

  const response = await client.get('/inbox');

  expect(response).toMatchObject({status: 304, data: {unreadCount: 1}});
});

test('resolves a changed response with its new body', async () => {
  const {client, inbox} = await requestInbox();
  inbox.unreadCount = 2;

  const response = await client.get('/inbox');

  expect(response).toMatchObject({status: 200, data: {unreadCount: 2}});
});

test("revalidates a guest's response too", async () => {
  const {client, tokenStore} = await requestInbox();
  await tokenStore.saveTokens(null);
  await client.get('/inbox');

  const response = await client.get('/inbox');

  expect(response.status).toBe(304);
});

test('drops the stored responses after a sign-out', async () => {
  const {api, client, tokenStore} = await requestInbox();
  await tokenStore.saveTokens(null);

  await client.get('/inbox');

  expect(api.requests[1].headers).not.toHaveProperty('if-none-match');
});

test("leaves a public response to the phone's HTTP cache", async () => {
  const {api, client} = await requestInbox('no-cache');

  await client.get('/inbox');

  expect(api.requests[1].headers).not.toHaveProperty('if-none-match');
});
