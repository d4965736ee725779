import {describe, expect, test} from 'vitest';
import {addDays} from '../../src/calendar.js';
import {auditEntries} from '../../src/db/schema/auditEntries.js';
import {createModel} from '../factories/catalogue.js';
import {createListing, createOwnListing} from '../factories/listings.js';
import {createEditor, createUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const DECISION = {expectedVersion: 1, reason: 'Blurred photos'};

async function createModerationCase(
  values: Parameters<typeof createOwnListing>[1] = {},
) {
  const ownListing = await createOwnListing(server, {
    status: 'pending',
    ...values,
  });
  const editor = await createEditor(server);
  const moderateListing = (action: string, body: object = DECISION) =>
    editor.client.post(`/staff${ownListing.path}/${action}`).send(body);
  return {...ownListing, editor, moderateListing};
}

describe.each([
  ['approve', 'pending'],
  ['reject', 'pending'],
  ['take-down', 'live'],
  ['map-model', 'pending'],
] as const)('%s', (action, status) => {
  test('refuses a guest and the seller', async () => {
    const {client, path} = await createModerationCase({status});

    await server.guest.post(`/staff${path}/${action}`).expect(401);
    await client.post(`/staff${path}/${action}`).expect(403);
  });

  test('refuses an empty body', async () => {
    const {moderateListing} = await createModerationCase({status});

    await moderateListing(action, {}).expect(422);
  });

  test('succeeds and is audited once when repeated concurrently', async () => {
    const {moderateListing, editor, listing} = await createModerationCase({
      status,
    });
    const body = {...DECISION, modelId: (await createModel(server)).id};

    const responses = await Promise.all([
      moderateListing(action, body),
      moderateListing(action, body),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
    expect(await server.db.select().from(auditEntries)).toMatchObject([
      {actorId: editor.id, resource: 'listings', recordId: listing.id},
    ]);
  });
});

test('approval makes a listing live for 60 days', async () => {
  const {moderateListing, path} = await createModerationCase();

  await moderateListing('approve');

  expect((await server.guest.get(path)).body).toMatchObject({
    status: 'live',
    expiresAt: addDays(server.clock.now(), 60).toISOString(),
  });
});

test.each([
  ['approve', 'is now live'],
  ['reject', 'was not approved'],
])('%s sends the seller an SMS', async (action, expectedText) => {
  const {moderateListing, seller} = await createModerationCase();

  await moderateListing(action);
  await server.runQueuedJobs();

  expect(server.smsSender.sentMessages).toMatchObject([
    {phone: seller.phone, text: expect.stringContaining(expectedText)},
  ]);
});

test('sends no SMS about a status that the listing has left', async () => {
  const {moderateListing, client, path} = await createModerationCase();
  await moderateListing('approve');
  await client.post(`${path}/mark-sold`);

  await server.runQueuedJobs();

  expect(server.smsSender.sentMessages).toEqual([]);
});

test('approval is refused after an edit by the seller', async () => {
  const {moderateListing, client, path} = await createModerationCase();
  await client.patch(path).send({description: 'Unseen'});

  const response = await moderateListing('approve');

  expect(response.body.errorCode).toBe('VERSION_CONFLICT');
});

test('approval never makes a concurrent edit live', async () => {
  const {moderateListing, client, path} = await createModerationCase();

  await Promise.all([
    moderateListing('approve'),
    client.patch(path).send({description: 'Unseen'}),
  ]);

  expect((await client.get(path)).body.status).toBe('pending');
});

test('approval is refused for a suspended seller', async () => {
  const seller = await createUser(server, {suspendedAt: server.clock.now()});
  const {moderateListing} = await createModerationCase({sellerId: seller.id});

  await moderateListing('approve').expect(409);
});

test('a rejection gives the seller its reason', async () => {
  const {moderateListing, client, path} = await createModerationCase();

  await moderateListing('reject');

  expect((await client.get(path)).body).toMatchObject({
    status: 'rejected',
    rejectionReason: DECISION.reason,
  });
});

test('a listing that was taken down is private and cannot be renewed', async () => {
  const {moderateListing, client, path} = await createModerationCase({
    status: 'expired',
  });

  await moderateListing('take-down');

  await server.guest.get(path).expect(404);
  await client.post(`${path}/renew`).expect(409);
});

test('mapping replaces typed names and keeps the status', async () => {
  const {moderateListing} = await createModerationCase({
    customBrandName: 'maruthi',
    customModelName: 'swfit',
  });
  const model = await createModel(server, {name: 'Swift'});

  const response = await moderateListing('map-model', {
    expectedVersion: 1,
    modelId: model.id,
  });

  expect(response.body).toMatchObject({
    brandId: model.brandId,
    modelName: 'Swift',
    customBrandName: null,
    status: 'pending',
    version: 2,
  });
});

test('a car cannot be mapped to a bike model', async () => {
  const {moderateListing} = await createModerationCase();
  const {id: modelId} = await createModel(server, {vehicleType: 'bike'});

  await moderateListing('map-model', {expectedVersion: 1, modelId}).expect(422);
});

test('the pending queue is paged oldest first', async () => {
  const {editor} = await createModerationCase();
  server.clock.advanceTime(1);
  const newerListing = await createListing(server, {status: 'pending'});
  await createListing(server, {status: 'live'});

  const response = await editor.client.get(
    '/staff/listings?status=pending&offset=1',
  );

  expect(response.body).toMatchObject({
    items: [{id: newerListing.id}],
    totalCount: 2,
  });
});

test("the detail includes the seller's other listings", async () => {
  const {editor, seller, path} = await createModerationCase();
  const values = {status: 'rejected', rejectionReason: 'Stock photo'} as const;
  await createListing(server, {...values, sellerId: seller.id});

  const response = await editor.client.get(`/staff${path}`);

  expect(response.body.sellerHistory).toMatchObject({
    listingCount: 2,
    otherListings: [values],
  });
});
