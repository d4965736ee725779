import {eq, isNotNull, sql} from 'drizzle-orm';
import {expect, onTestFinished, test} from 'vitest';
import {addDays} from '../../src/calendar.js';
import {listings} from '../../src/db/schema/listings.js';
import {schedulePriceRefreshJob} from '../../src/priceEstimates/schedulePriceRefreshJob.js';
import {createListing, createOwnListing} from '../factories/listings.js';
import {createComparables} from '../factories/priceEstimates.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function runNightlyRefresh() {
  await schedulePriceRefreshJob.handler(server.context, {});
  await server.runQueuedJobs();
}

async function createCheapListing(values = {}, otherSellerCount = 8) {
  const modelId = await createComparables(server, otherSellerCount);
  return createOwnListing(server, {modelId, price: 440_000, ...values});
}

test('the nightly refresh labels the rows of the list', async () => {
  const {listing} = await createCheapListing();

  await runNightlyRefresh();

  const {body} = await server.guest.get('/listings?sort=priceAsc');
  expect(body.items[0]).toMatchObject({id: listing.id, priceLabel: 'good'});
});

test('approval gives a listing its estimate', async () => {
  const {path} = await createCheapListing({status: 'pending'});
  const editor = await createEditor(server);

  await editor.client.post(`/staff${path}/approve`).send({expectedVersion: 1});
  await server.runQueuedJobs();

  const {body} = await server.guest.get(path);
  expect(body).toMatchObject({
    priceLabel: 'good',
    priceEstimate: {comparableCount: 8},
  });
});

test('renewal gives a listing its estimate', async () => {
  const {client, path} = await createCheapListing({status: 'expired'});

  await client.post(`${path}/renew`);
  await server.runQueuedJobs();

  const {body} = await server.guest.get(path);
  expect(body.priceLabel).toBe('good');
});

test('a listing is not its own comparable', async () => {
  const {path} = await createCheapListing({}, 7);

  await runNightlyRefresh();

  const {body} = await server.guest.get(path).expect(200);
  expect(body).not.toHaveProperty('priceEstimate');
});

test("a seller's expensive listings do not make another of theirs a good price", async () => {
  const {listing, path} = await createCheapListing({price: 700_000});
  const {modelId, sellerId} = listing;
  for (let index = 0; index < 15; index += 1) {
    await createListing(server, {modelId, sellerId, price: 900_000});
  }

  await runNightlyRefresh();

  const {body} = await server.guest.get(path);
  expect(body.priceLabel).toBe('high');
});

test('an edited listing does not return with its old label', async () => {
  const {client, path} = await createCheapListing();
  const editor = await createEditor(server);
  await runNightlyRefresh();

  await client.patch(path).send({price: 900_000});
  await editor.client.post(`/staff${path}/approve`).send({expectedVersion: 2});

  const {body} = await server.guest.get(path).expect(200);
  expect(body).not.toHaveProperty('priceLabel');
});

test('a sold listing shows no estimate', async () => {
  const {client, path} = await createCheapListing();
  await runNightlyRefresh();

  const {body} = await client.post(`${path}/mark-sold`).expect(200);

  expect([body.priceLabel, body.priceEstimate]).toEqual([undefined, undefined]);
});

test('the estimate is removed when too few comparables remain', async () => {
  const {path} = await createCheapListing();
  await runNightlyRefresh();
  await server.db.delete(listings).where(eq(listings.price, 550_000));

  await runNightlyRefresh();

  const {body} = await server.guest.get(path).expect(200);
  expect(body).not.toHaveProperty('priceEstimate');
});

test('a second job refreshes the listings beyond the first 500', async () => {
  const {listing} = await createCheapListing();
  await server.db.insert(listings).values(
    Array.from({length: 550}, () => ({
      ...listing,
      id: sql`gen_random_uuid()`,
      approvedAt: addDays(server.clock.now(), -400),
    })),
  );
  const countLabelled = () =>
    server.db.$count(listings, isNotNull(listings.priceLabel));
  await runNightlyRefresh();
  expect(await countLabelled()).toBe(500);

  await server.runQueuedJobs();

  expect(await countLabelled()).toBe(559);
});

test('the refresh rewrites no row whose estimate is unchanged', async () => {
  await createCheapListing();
  await runNightlyRefresh();
  const loadRowVersions = () =>
    server.db
      .select({xmin: sql`xmin::text`})
      .from(listings)
      .orderBy(listings.id);
  const rowVersions = await loadRowVersions();

  await runNightlyRefresh();

  expect(await loadRowVersions()).toEqual(rowVersions);
});

test('the refresh publishes no live event', async () => {
  await createCheapListing();
  const listener = await server.db.$client.connect();
  onTestFinished(() => listener.release(true));
  const notifications: unknown[] = [];
  listener.on('notification', ({payload}) => notifications.push(payload));
  await listener.query('LISTEN changes');

  await runNightlyRefresh();

  // PostgreSQL delivers pending notifications before it completes a query.
  await listener.query('SELECT 1');
  expect(notifications).toEqual([]);
});
