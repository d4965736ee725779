import {expect, test} from 'vitest';
import {appSettings} from '../../src/db/schema/appSettings.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('has legal texts but no helpline until an operator sets one', async () => {
  const response = await server.guest.get('/settings');

  expect(response.body).toMatchObject({
    helplinePhone: null,
    messagingPhone: null,
    privacy: expect.stringContaining('# What we store'),
    privacyHindi: expect.stringContaining('# हम क्या रखते हैं'),
  });
});

test("returns the operator's helpline", async () => {
  const helpline = {helplinePhone: '+911800000000', helplineHours: '9–6'};
  await server.db.insert(appSettings).values(helpline);

  const response = await server.guest.get('/settings');

  expect(response.body).toMatchObject(helpline);
});

test("gives Hindi readers the operator's terms until they are translated", async () => {
  await server.db.insert(appSettings).values({terms: 'New terms'});

  const response = await server.guest.get('/settings');

  expect(response.body.termsHindi).toBe('New terms');
});
