import {randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import type {Test} from 'supertest';
import {expect, test} from 'vitest';
import {runTransaction} from '../../src/db/database.js';
import {users} from '../../src/db/schema/accounts.js';
import {createModel} from '../factories/catalogue.js';
import {
  createListing,
  createListingBody,
  createOwnListing,
  createUpload,
} from '../factories/listings.js';
import {createSignedInUser} from '../factories/users.js';
import {OTP_CODE, setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const countBlockedQueries = () =>
  server.db.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() AND wait_event_type = 'Lock'`,
  );

/** Locks the user as `deleteAccount` does, and deletes them once `request` is blocked. */
async function sendDuringDeletion(userId: string, request: Test) {
  const {pendingResponse} = await runTransaction(server.db, async tx => {
    await tx.select().from(users).where(eq(users.id, userId)).for('update');
    const pendingResponse = Promise.resolve(request);
    await expect.poll(countBlockedQueries, {timeout: 5_000}).toBe(1);
    await tx.delete(users).where(eq(users.id, userId));
    return {pendingResponse};
  });
  return pendingResponse;
}

test.each([
  {
    path: '/listings',
    createBody: (userId: string) => createListingBody(server, userId),
  },
  {
    path: '/feedback',
    createBody: async () => ({text: 'Add tractors', appVersion: '1.0'}),
  },
  {
    path: '/enquiries',
    createBody: async () => ({
      listingId: (await createListing(server)).id,
      messageId: randomUUID(),
      message: 'Is it available?',
    }),
  },
  {
    path: '/reports',
    createBody: async () => ({
      targetType: 'listing',
      targetId: (await createListing(server)).id,
      reason: 'spam',
    }),
  },
])("POST $path during the caller's deletion is a 401", async testCase => {
  const {id, client} = await createSignedInUser(server);
  const body = await testCase.createBody(id);

  const response = await sendDuringDeletion(
    id,
    client.post(testCase.path).send(body),
  );

  expect(response.status).toBe(401);
});

test("a review during its author's deletion is a 401", async () => {
  const {id, client} = await createSignedInUser(server);
  const model = await createModel(server);

  const response = await sendDuringDeletion(
    id,
    client
      .post(`/models/${model.id}/reviews`)
      .send({stars: 4, text: 'Comfortable on long drives.'}),
  );

  expect(response.status).toBe(401);
});

test("a listing edit during its seller's deletion is a 401", async () => {
  const {seller, client, path} = await createOwnListing(server);
  const photoUrls = [await createUpload(server, seller.id)];

  const response = await sendDuringDeletion(
    seller.id,
    client.patch(path).send({photoUrls}),
  );

  expect(response.status).toBe(401);
});

test("a report during the deletion of its target's author is a 404", async () => {
  const {client} = await createSignedInUser(server);
  const listing = await createListing(server);

  const response = await sendDuringDeletion(
    listing.sellerId,
    client
      .post('/reports')
      .send({targetType: 'listing', targetId: listing.id, reason: 'spam'}),
  );

  expect(response.status).toBe(404);
});

test('a sign-in during a deletion creates a new account', async () => {
  const {id, phone} = await createSignedInUser(server);
  await server.guest.post('/auth/otp/request').send({phone});

  const response = await sendDuringDeletion(
    id,
    server.guest.post('/auth/otp/verify').send({phone, code: OTP_CODE}),
  );

  expect(response.status).toBe(200);
  expect(response.body.user.id).not.toBe(id);
});
