import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, test, vi} from 'vitest';
import {createApp} from '../../src/app.js';
import {HOUR_MS} from '../../src/calendar.js';
import {createContext} from '../../src/createContext.js';
import {openDatabase} from '../../src/db/database.js';
import {articles} from '../../src/db/schema/articles.js';
import {bookings} from '../../src/db/schema/bookings.js';
import {listings} from '../../src/db/schema/listings.js';
import {startServer} from '../../src/startServer.js';
import {createVariant} from '../factories/catalogue.js';
import {createDealer} from '../factories/dealers.js';
import {
  createDealerEnquiry,
  createListingEnquiry,
  postMessage,
} from '../factories/enquiries.js';
import {createListing} from '../factories/listings.js';
import {createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {openEventStream} from './openEventStream.js';

const server = await setUpTestServer();

async function insertArticle(publishedAt: Date | null = server.clock.now()) {
  const [{id}] = await server.db
    .insert(articles)
    .values({
      kind: 'news',
      title: 'A launch',
      bodyHtml: '<p>Text</p>',
      heroUrl: '/media/editorial/hero.jpg',
      readingMinutes: 1,
      publishedAt,
      updatedAt: server.clock.now(),
    })
    .returning();
  return {type: 'article', id};
}

/** Events arrive in commit order, so an article reaching the stream ends the wait. */
async function readPendingEvents(stream) {
  const marker = await insertArticle();
  const events = [];
  let event = await stream.readEvent();
  while (event.id !== marker.id) {
    events.push(event);
    event = await stream.readEvent();
  }
  return events;
}

/** Waits out the notifications of the test's set-up, which may still be in transit. */
async function openSettledStream(options = {}) {
  const stream = await openEventStream(server.url, options);
  await readPendingEvents(stream);
  return stream;
}

function updateListing(
  id: string,
  values: Partial<typeof listings.$inferInsert>,
) {
  return server.db.update(listings).set(values).where(eq(listings.id, id));
}

test('refuses an invalid token', async () => {
  const stream = await openEventStream(server.url, {accessToken: 'expired'});

  expect(stream.status).toBe(401);
});

test('refuses more than 100 listing ids', async () => {
  const listingIds = Array.from({length: 101}, () => randomUUID());

  const stream = await openEventStream(server.url, {listingIds});

  expect(stream.status).toBe(422);
});

test('reports only the listings that a guest names', async () => {
  const watchedListing = await createListing(server);
  await createListing(server);
  const stream = await openSettledStream({listingIds: [watchedListing.id]});

  await server.db.update(listings).set({status: 'sold'});

  expect(await readPendingEvents(stream)).toEqual([
    {type: 'listing', id: watchedListing.id},
  ]);
});

test('reports the deletion of a named listing', async () => {
  const {id} = await createListing(server);
  const stream = await openSettledStream({listingIds: [id]});

  await server.db.delete(listings);

  expect(await stream.readEvent()).toEqual({type: 'listing', id});
});

test('reports a rejection to the seller alone', async () => {
  const seller = await createSignedInUser(server);
  const {id} = await createListing(server, {
    sellerId: seller.id,
    status: 'pending',
  });
  const guestStream = await openSettledStream({listingIds: [id]});
  const sellerStream = await openSettledStream(seller);
  await readPendingEvents(guestStream);

  await updateListing(id, {status: 'rejected'});

  expect(await readPendingEvents(guestStream)).toEqual([]);
  expect(await readPendingEvents(sellerStream)).toContainEqual({
    type: 'listing',
    id,
  });
});

test('reports no change of the view count', async () => {
  const {id} = await createListing(server);
  const stream = await openSettledStream({listingIds: [id]});

  await updateListing(id, {views: 1});

  expect(await readPendingEvents(stream)).toEqual([]);
});

test.each([
  ['a listing', createListingEnquiry],
  ['a dealer', createDealerEnquiry],
])('reports a message to the seller side of %s', async (_subject, create) => {
  const {id, buyer, seller} = await create(server);
  const stream = await openSettledStream(seller);

  await postMessage(buyer, id);

  expect(await stream.readEvent()).toEqual({type: 'enquiry', id});
});

test('reports no message to a third party who names the listing', async () => {
  const {id, buyer, listing} = await createListingEnquiry(server);
  const {accessToken} = await createSignedInUser(server);
  const stream = await openSettledStream({
    accessToken,
    listingIds: [listing.id],
  });

  await postMessage(buyer, id);

  expect(await readPendingEvents(stream)).toEqual([]);
});

test('does not tell the sender that a message was read', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  const stream = await openSettledStream(buyer);

  await seller.client.post(`/enquiries/${id}/mark-read`);

  expect(await readPendingEvents(stream)).toEqual([]);
});

test("reports a guest's booking to the user with its phone number", async () => {
  const customer = await createSignedInUser(server);
  const id = randomUUID();
  await server.db.insert(bookings).values({
    id,
    variantId: (await createVariant(server)).id,
    dealerId: (await createDealer(server)).id,
    date: '2030-01-15',
    slot: 'morning',
    phone: customer.phone,
  });
  const stream = await openSettledStream(customer);

  await server.db.update(bookings).set({status: 'confirmed'});

  expect(await stream.readEvent()).toEqual({type: 'booking', id});
});

test('reports no draft or future article', async () => {
  const stream = await openSettledStream();

  await insertArticle(null);
  await insertArticle(new Date(Date.now() + HOUR_MS));

  expect(await readPendingEvents(stream)).toEqual([]);
});

test('reports a scheduled article when it becomes due', async () => {
  const stream = await openSettledStream();
  const expectedEvent = await insertArticle(new Date(Date.now() + HOUR_MS));

  server.clock.advanceTime(2 * HOUR_MS);

  expect(await stream.readEvent()).toEqual(expectedEvent);
});

test('asks for a resync and resumes after its connection is lost', async () => {
  const stream = await openSettledStream();

  await server.db.$client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'pahiya-events'`,
  );

  expect(await stream.readEvent()).toEqual({type: 'resync'});
  const expectedEvent = await insertArticle();
  expect(await stream.readEvent()).toEqual(expectedEvent);
});

test('allows 200 open streams for one address', async () => {
  const openStream = () => openEventStream(server.url, {address: '192.0.2.1'});
  const streams = await Promise.all(Array.from({length: 200}, openStream));

  expect((await openStream()).status).toBe(429);
  streams[0].closeStream();
  await vi.waitUntil(async () => (await openStream()).status === 200, 10_000);
});

test('ends its streams when the server stops', async () => {
  const {logger} = server.context;
  const db = openDatabase(server.db.$client.options.connectionString, logger);
  const context = await createContext({...server.context, db});
  const {port, stop} = await startServer(context, createApp(context), {
    host: '127.0.0.1',
    port: 0,
  });
  const stream = await openEventStream(`http://127.0.0.1:${port}`);

  await stop();

  expect(await stream.readEvent()).toBeUndefined();
});
