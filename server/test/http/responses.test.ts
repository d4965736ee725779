import {expect, test} from 'vitest';
import {createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('reports health while the database answers', async () => {
  await server.guest.get('/health').expect(200, {status: 'ok'});
});

test('compresses a large response for a client that accepts gzip', async () => {
  await server.guest
    .get('/cities')
    .set('Accept-Encoding', 'gzip')
    .expect('Content-Encoding', 'gzip');
});

test('sends plain JSON to a client that does not accept gzip', async () => {
  const response = await server.guest
    .get('/cities')
    .set('Accept-Encoding', 'identity');

  expect(response.headers['content-encoding']).toBeUndefined();
});

test('answers 304 to an unchanged poll', async () => {
  const {headers} = await server.guest.get('/brands');

  await server.guest
    .get('/brands')
    .set('If-None-Match', headers.etag)
    .expect(304);
});

test("forbids storing a signed-in user's response", async () => {
  const {client} = await createSignedInUser(server);

  await client.get('/me').expect('Cache-Control', 'no-store');
});
