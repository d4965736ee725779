import {DrizzleQueryError} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('answers an unknown path in the error format', async () => {
  const response = await server.guest.get('/unknown').expect(404);

  expect(response.body).toEqual({
    errorCode: 'NOT_FOUND',
    message: expect.any(String),
  });
});

test('answers 400 to a body that is not JSON', async () => {
  const response = await server.guest
    .post('/feedback')
    .type('json')
    .send('{"text": ')
    .expect(400);

  expect(response.body.errorCode).toBe('MALFORMED_REQUEST');
});

test('answers 400 to a path that does not decode', async () => {
  await server.guest.get('/models/%E0%A4%A').expect(400);
});

test('answers 413 to a JSON body over 100 kB', async () => {
  await server.guest
    .post('/feedback')
    .send({text: 'a'.repeat(200_000)})
    .expect(413);
});

test("keeps a failed query's parameters out of the log", () => {
  const error = new DrizzleQueryError(
    'SELECT $1',
    ['+919876543210'],
    new Error('Query failed'),
  );

  server.context.logger.error({error}, 'Request failed');

  expect(server.logLines.join()).toContain('Query failed');
  expect(server.logLines.join()).not.toContain('9876543210');
});
