import {expect, test} from 'vitest';
import {createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('refuses an anonymous update', async () => {
  await server.guest.patch('/me').send({displayName: 'Asha'}).expect(401);
});

test('saves a trimmed name and a city', async () => {
  const user = await createSignedInUser(server);

  await user.client.patch('/me').send({displayName: ' आशा ', city: 'pune'});

  const response = await user.client.get('/me');
  expect(response.body).toMatchObject({displayName: 'आशा', city: 'pune'});
});

test('removes the city when it is null', async () => {
  const user = await createSignedInUser(server, {city: 'pune'});

  const response = await user.client.patch('/me').send({city: null});

  expect(response.body.city).toBeNull();
});

test.each([
  ['displayName', '   '],
  ['displayName', 'a'.repeat(61)],
  ['city', 'atlantis'],
])('refuses %s "%s"', async (fieldName, value) => {
  const user = await createSignedInUser(server);

  const response = await user.client.patch('/me').send({[fieldName]: value});

  expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
});

test('does not let a user change their role or phone', async () => {
  const user = await createSignedInUser(server);

  const response = await user.client
    .patch('/me')
    .send({role: 'editor', phone: '+919876543210'});

  expect(response.body).toMatchObject({role: 'user', phone: user.phone});
});

test('keeps concurrent changes to different fields', async () => {
  const user = await createSignedInUser(server);

  await Promise.all([
    user.client.patch('/me').send({displayName: 'Ravi'}),
    user.client.patch('/me').send({city: 'delhi'}),
  ]);

  const response = await user.client.get('/me');
  expect(response.body).toMatchObject({displayName: 'Ravi', city: 'delhi'});
});
