import {describe, expect, test} from 'vitest';
import {addDays, DAY_MS} from '../../src/calendar.js';
import {enquiries} from '../../src/db/schema/enquiries.js';
import {expireListingsJob} from '../../src/listings/expireListingsJob.js';
import {createListing, createOwnListing} from '../factories/listings.js';
import {createSignedInUser, createUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

describe.each([
  ['patch', ''],
  ['delete', ''],
  ['post', '/mark-sold'],
  ['post', '/renew'],
] as const)('%s /listings/{id}%s', (method, suffix) => {
  test('refuses a guest', async () => {
    const {path} = await createOwnListing(server);

    await server.guest[method](path + suffix).expect(401);
  });

  test('refuses another user', async () => {
    const {path} = await createOwnListing(server);
    const {client} = await createSignedInUser(server);

    await client[method](path + suffix).expect(403);
  });

  test('does not reveal a pending listing to another user', async () => {
    const {path} = await createOwnListing(server, {status: 'pending'});
    const {client} = await createSignedInUser(server);

    await client[method](path + suffix).expect(404);
  });

  test('answers 404 for a malformed id', async () => {
    const {client} = await createSignedInUser(server);

    await client[method](`/listings/invalid${suffix}`).expect(404);
  });
});

describe('mark sold', () => {
  test.each(['live', 'pending', 'expired'] as const)(
    'works on a %s listing',
    async status => {
      const {client, path} = await createOwnListing(server, {status});

      const response = await client.post(`${path}/mark-sold`);

      expect(response.body.status).toBe('sold');
    },
  );

  test('is refused on a rejected listing', async () => {
    const {client, path} = await createOwnListing(server, {status: 'rejected'});

    await client.post(`${path}/mark-sold`).expect(409);
  });

  test('does not make unapproved content public', async () => {
    const {client, path} = await createOwnListing(server, {status: 'pending'});

    await client.post(`${path}/mark-sold`);

    await server.guest.get(path).expect(404);
  });

  test('wins over a concurrent edit', async () => {
    const {client, path} = await createOwnListing(server);

    await Promise.all([
      client.post(`${path}/mark-sold`),
      client.patch(path).send({price: 9_000}),
    ]);

    expect((await client.get(path)).body.status).toBe('sold');
  });
});

describe('renewal', () => {
  test('starts 60 new days, even before the expiry job has run', async () => {
    const now = server.clock.now();
    const {client, path} = await createOwnListing(server, {expiresAt: now});

    const response = await client.post(`${path}/renew`);

    expect(response.body).toMatchObject({
      status: 'live',
      expiresAt: addDays(now, 60).toISOString(),
    });
  });

  test.each(['live', 'pending', 'rejected', 'sold'] as const)(
    'is refused on a %s listing',
    async status => {
      const {client, path} = await createOwnListing(server, {status});

      await client.post(`${path}/renew`).expect(409);
    },
  );

  test('never makes a concurrent edit live', async () => {
    const {client, path} = await createOwnListing(server, {status: 'expired'});

    await Promise.all([
      client.patch(path).send({description: 'Unapproved'}),
      client.post(`${path}/renew`),
    ]);

    expect((await client.get(path)).body.status).toBe('pending');
  });
});

describe('deletion', () => {
  test("removes the listing from the seller's list", async () => {
    const {client, path} = await createOwnListing(server);

    await client.delete(path).expect(204);

    expect((await client.get('/me/listings')).body.items).toEqual([]);
  });

  test('succeeds once when repeated concurrently', async () => {
    const {client, path} = await createOwnListing(server);

    const responses = await Promise.all([
      client.delete(path),
      client.delete(path),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([204, 404]);
  });
});

describe('expiry', () => {
  test('notifies the seller once, even if two jobs run at once', async () => {
    const {seller} = await createOwnListing(server);
    server.clock.advanceTime(60 * DAY_MS);

    await Promise.all([
      expireListingsJob.handler(server.context, {}),
      expireListingsJob.handler(server.context, {}),
    ]);
    await server.runQueuedJobs();

    expect(server.smsSender.sentMessages).toMatchObject([
      {phone: seller.phone, text: expect.stringContaining('has expired')},
    ]);
  });

  test('leaves a listing live on its last day', async () => {
    const {path} = await createOwnListing(server);
    server.clock.advanceTime(60 * DAY_MS - 1);

    await expireListingsJob.handler(server.context, {});

    expect((await server.guest.get(path)).body.status).toBe('live');
  });
});

describe('GET /me/listings', () => {
  test('refuses a guest', async () => {
    await server.guest.get('/me/listings').expect(401);
  });

  test("gives the views, enquiries and rejection reason of the caller's listings", async () => {
    const values = {
      status: 'rejected',
      rejectionReason: 'Blurred photos',
      views: 7,
    } as const;
    const {client, listing} = await createOwnListing(server, values);
    await createListing(server);
    const buyer = await createUser(server);
    await server.db
      .insert(enquiries)
      .values({listingId: listing.id, buyerId: buyer.id});

    const response = await client.get('/me/listings');

    expect(response.body.items).toMatchObject([{...values, enquiryCount: 1}]);
  });

  test('pages from the newest listing', async () => {
    const {client, seller, listing} = await createOwnListing(server);
    server.clock.advanceTime(1);
    await createListing(server, {sellerId: seller.id});
    const {nextCursor} = (await client.get('/me/listings?limit=1')).body;

    const response = await client.get(`/me/listings?cursor=${nextCursor}`);

    expect(response.body.items).toMatchObject([{id: listing.id}]);
  });
});
