import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {rateLimits} from '../../src/db/schema/rateLimits.js';
import {reports} from '../../src/db/schema/reports.js';
import {reviews} from '../../src/db/schema/reviews.js';
import {createModel} from '../factories/catalogue.js';
import {
  createDealerEnquiry,
  createListingEnquiry,
  postMessage,
} from '../factories/enquiries.js';
import {createListing} from '../factories/listings.js';
import {createSignedInUser, createUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function postReport({client}, targetType: string, targetId: string) {
  return client.post('/reports').send({targetType, targetId, reason: 'fraud'});
}

function selectReports() {
  return server.db.select().from(reports);
}

test('refuses a guest', async () => {
  const {id} = await createListing(server);

  const response = await postReport({client: server.guest}, 'listing', id);

  expect(response.status).toBe(401);
});

test('refuses an unknown target type', async () => {
  const reporter = await createSignedInUser(server);

  const response = await postReport(reporter, 'dealer', randomUUID());

  expect(response.body.fieldErrors.targetType.errorCode).toBe('INVALID');
});

test("keeps a review's author and text", async () => {
  const reporter = await createSignedInUser(server);
  const {id: userId} = await createUser(server);
  const {id: modelId} = await createModel(server);
  const text = 'Call me for cheap loans today';
  const id = randomUUID();
  await server.db.insert(reviews).values({id, userId, modelId, stars: 5, text});

  await postReport(reporter, 'review', id).expect(204);

  expect(await selectReports()).toMatchObject([
    {authorId: userId, targetText: text, status: 'open'},
  ]);
});

test("keeps a message's author and text", async () => {
  const {buyer, seller, messageId} = await createListingEnquiry(server);

  await postReport(seller, 'message', messageId).expect(204);

  expect(await selectReports()).toMatchObject([
    {authorId: buyer.id, targetText: 'Is it still available?'},
  ]);
});

test("accepts a dealer's message", async () => {
  const {id, buyer, seller} = await createDealerEnquiry(server);
  const {body: message} = await postMessage(seller, id);

  const response = await postReport(buyer, 'message', message.id);

  expect(response.status).toBe(204);
});

test("hides a message of other users' enquiry", async () => {
  const {messageId} = await createListingEnquiry(server);
  const reporter = await createSignedInUser(server);

  const response = await postReport(reporter, 'message', messageId);

  expect(response.status).toBe(404);
});

test('hides a pending listing', async () => {
  const {id} = await createListing(server, {status: 'pending'});
  const reporter = await createSignedInUser(server);

  const response = await postReport(reporter, 'listing', id);

  expect(response.status).toBe(404);
});

test("refuses the reporter's own message", async () => {
  const {buyer, messageId} = await createListingEnquiry(server);

  const response = await postReport(buyer, 'message', messageId);

  expect(response.body.errorCode).toBe('OWN_CONTENT');
});

test('stores one report for concurrent repeats', async () => {
  const {id} = await createListing(server);
  const reporter = await createSignedInUser(server);

  await Promise.all(
    [1, 2, 3].map(() => postReport(reporter, 'listing', id).expect(204)),
  );

  expect(await selectReports()).toHaveLength(1);
});

test('reopens a dismissed report when it is repeated', async () => {
  const {id} = await createListing(server);
  const reporter = await createSignedInUser(server);
  await postReport(reporter, 'listing', id);
  await server.db.update(reports).set({status: 'dismissed'});

  await postReport(reporter, 'listing', id);

  expect(await selectReports()).toMatchObject([{status: 'open'}]);
});

test('refuses a report past the daily limit', async () => {
  const {id} = await createListing(server);
  const reporter = await createSignedInUser(server);
  await postReport(reporter, 'listing', id);
  await server.db.update(rateLimits).set({points: 50});

  const response = await postReport(reporter, 'listing', id);

  expect(response.status).toBe(429);
});
