import {expect, test} from 'vitest';
import {feedback} from '../../src/db/schema/feedback.js';
import {createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const body = {text: 'कृपया Ambassador जोड़ें', appVersion: '1.0.0'};

test('stores feedback from a guest', async () => {
  await server.guest.post('/feedback').send(body).expect(204);

  expect(await server.db.select().from(feedback)).toMatchObject([
    {...body, userId: null},
  ]);
});

test('links feedback to the signed-in user', async () => {
  const user = await createSignedInUser(server);

  await user.client.post('/feedback').send(body).expect(204);

  expect(await server.db.select().from(feedback)).toMatchObject([
    {userId: user.id},
  ]);
});

test.each([
  ['blank', '  ', 'TOO_SMALL'],
  ['over 2,000 characters', 'a'.repeat(2001), 'TOO_LARGE'],
])('rejects text that is %s', async (_description, text, errorCode) => {
  const response = await server.guest
    .post('/feedback')
    .send({...body, text})
    .expect(422);

  expect(response.body.fieldErrors).toMatchObject({text: {errorCode}});
});

test('accepts only 20 of many concurrent requests from one address', async () => {
  const responses = await Promise.all(
    Array.from({length: 22}, () => server.guest.post('/feedback').send(body)),
  );

  expect(responses.filter(({status}) => status === 429)).toHaveLength(2);
  expect(await server.db.$count(feedback)).toBe(20);
});
