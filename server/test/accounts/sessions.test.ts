import {expect, test} from 'vitest';
import {deleteExpiredCredentialsJob} from '../../src/accounts/deleteExpiredCredentialsJob.js';
import {DAY_MS, MINUTE_MS} from '../../src/calendar.js';
import {sessions} from '../../src/db/schema/accounts.js';
import {createSignedInUser, signInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function refreshTokens(refreshToken: string) {
  return server.guest.post('/auth/refresh').send({refreshToken});
}

test('ends an access token after 15 minutes', async () => {
  const user = await createSignedInUser(server);
  server.clock.advanceTime(16 * MINUTE_MS);

  await user.client.get('/me').expect(401);
});

test('exchanges a refresh token for a new pair', async () => {
  const user = await createSignedInUser(server);
  server.clock.advanceTime(DAY_MS);

  const {body} = await refreshTokens(user.refreshToken).expect(200);

  expect(body.refreshToken).not.toBe(user.refreshToken);
  await server.guest
    .get('/me')
    .set('Authorization', `Bearer ${body.accessToken}`)
    .expect(200);
});

test('accepts a retry days after a lost response', async () => {
  const user = await createSignedInUser(server);
  await refreshTokens(user.refreshToken);
  server.clock.advanceTime(3 * DAY_MS);

  const {body} = await refreshTokens(user.refreshToken).expect(200);

  await refreshTokens(body.refreshToken).expect(200);
});

test('gives parallel refreshes one successor', async () => {
  const user = await createSignedInUser(server);

  const responses = await Promise.all(
    Array.from({length: 8}, () => refreshTokens(user.refreshToken).expect(200)),
  );

  expect(new Set(responses.map(({body}) => body.refreshToken)).size).toBe(1);
});

test('refuses a refresh token once its successor has been used', async () => {
  const user = await createSignedInUser(server);
  const {body} = await refreshTokens(user.refreshToken);
  await refreshTokens(body.refreshToken);

  await refreshTokens(user.refreshToken).expect(401);
});

test('refuses an unknown refresh token', async () => {
  await refreshTokens('unknown').expect(401);
});

test('refuses a refresh token that went unused for 90 days', async () => {
  const user = await createSignedInUser(server);
  server.clock.advanceTime(90 * DAY_MS);

  await refreshTokens(user.refreshToken).expect(401);
});

test('stores no refresh token in readable form', async () => {
  const user = await createSignedInUser(server);

  const {body} = await refreshTokens(user.refreshToken);

  const storedText = JSON.stringify(await server.db.select().from(sessions));
  expect(storedText).not.toContain(user.refreshToken);
  expect(storedText).not.toContain(body.refreshToken);
});

test('ends both tokens on logout', async () => {
  const user = await createSignedInUser(server);

  await user.client.post('/auth/logout').expect(204);

  await user.client.get('/me').expect(401);
  await refreshTokens(user.refreshToken).expect(401);
});

test('logs out with only the refresh token', async () => {
  const {client, refreshToken} = await createSignedInUser(server);

  await server.guest.post('/auth/logout').send({refreshToken}).expect(204);

  await client.get('/me').expect(401);
});

test('refuses a logout without any token', async () => {
  await server.guest.post('/auth/logout').expect(401);
});

test("keeps the user's other device signed in on logout", async () => {
  const user = await createSignedInUser(server);
  const otherDevice = await signInUser(server, user);

  await user.client.post('/auth/logout');

  await otherDevice.client.get('/me').expect(200);
});

test('cleans up only expired sessions', async () => {
  await createSignedInUser(server);
  server.clock.advanceTime(91 * DAY_MS);
  const activeUser = await createSignedInUser(server);

  await deleteExpiredCredentialsJob.handler(server.context, {});

  expect(await server.db.select().from(sessions)).toMatchObject([
    {userId: activeUser.id},
  ]);
});
