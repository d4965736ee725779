import {expect, test} from 'vitest';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function putSettings(values: object) {
  const {client} = await createEditor(server);
  return client.put('/staff/settings').send({expectedVersion: 1, ...values});
}

test('the app receives a saved helpline', async () => {
  await putSettings({helplinePhone: '022 2345 6789'});

  const {body} = await server.guest.get('/settings');

  expect(body.helplinePhone).toBe('+912223456789');
});

test('a blank legal text leaves the default in place', async () => {
  const {body: saved} = await putSettings({terms: ' '});

  const {body} = await server.guest.get('/settings');

  expect(body.terms).toBe(saved.defaultTexts.en.terms);
});

test('of two concurrent first saves, only one succeeds', async () => {
  const responses = await Promise.all([putSettings({}), putSettings({})]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});

test('an invalid number is refused', async () => {
  const {body} = await putSettings({messagingPhone: '12345'});

  expect(body.fieldErrors).toHaveProperty('messagingPhone');
});
