import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addDays, getIndiaDate} from '../../src/calendar.js';
import {bookings} from '../../src/db/schema/bookings.js';
import {enquiries} from '../../src/db/schema/enquiries.js';
import {feedback} from '../../src/db/schema/feedback.js';
import {listings} from '../../src/db/schema/listings.js';
import {reviews} from '../../src/db/schema/reviews.js';
import {getStoreKey} from '../../src/media/mediaUrls.js';
import {createModel, createVariant} from '../factories/catalogue.js';
import {createDealer} from '../factories/dealers.js';
import {createListing, createUpload} from '../factories/listings.js';
import {
  createEditor,
  createPhone,
  createSignedInUser,
  signInUser,
} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createGuestBooking(phone: string, dayOffset: number) {
  await server.db.insert(bookings).values({
    id: randomUUID(),
    variantId: (await createVariant(server)).id,
    dealerId: (await createDealer(server)).id,
    date: getIndiaDate(addDays(server.clock.now(), dayOffset)),
    slot: 'morning',
    status: 'confirmed',
    name: 'Asha',
    phone,
  });
}

test('refuses an anonymous deletion', async () => {
  await server.guest.delete('/me').expect(401);
});

test('ends the tokens of every device at once', async () => {
  const user = await createSignedInUser(server);
  const {client, refreshToken} = await signInUser(server, user);

  await user.client.delete('/me').expect(204);

  await client.get('/me').expect(401);
  await server.guest.post('/auth/refresh').send({refreshToken}).expect(401);
});

test("removes the user's listings, reviews and enquiries", async () => {
  const user = await createSignedInUser(server);
  await createListing(server, {sellerId: user.id});
  const otherListing = await createListing(server);
  await server.db
    .insert(enquiries)
    .values({buyerId: user.id, listingId: otherListing.id});
  await server.db.insert(reviews).values({
    userId: user.id,
    modelId: (await createModel(server)).id,
    stars: 4,
    text: 'Comfortable on long drives.',
  });

  await user.client.delete('/me');

  expect(await server.db.select().from(listings)).toEqual([otherListing]);
  expect(await server.db.$count(reviews)).toBe(0);
  expect(await server.db.$count(enquiries)).toBe(0);
});

test("removes the user's photos from storage", async () => {
  const {mediaStore} = server.context;
  const user = await createSignedInUser(server);
  const storeKey = getStoreKey(await createUpload(server, user.id));
  await mediaStore.writeFile(storeKey, Buffer.from('photo'));

  await user.client.delete('/me');
  await server.runQueuedJobs();

  expect(await mediaStore.readFile(storeKey)).toBeNull();
});

test.each([
  {period: 'an open', dayOffset: 2, status: 'cancelled'},
  {period: 'a past', dayOffset: -2, status: 'confirmed'},
])(
  'leaves $period booking on that number anonymous and $status',
  async ({dayOffset, status}) => {
    const user = await createSignedInUser(server);
    await createGuestBooking(user.phone, dayOffset);

    await user.client.delete('/me');

    expect(await server.db.select().from(bookings)).toMatchObject([
      {status, name: null, phone: null},
    ]);
  },
);

test("leaves another number's booking unchanged", async () => {
  const user = await createSignedInUser(server);
  await createGuestBooking(createPhone(), 2);

  await user.client.delete('/me');

  expect(await server.db.select().from(bookings)).toMatchObject([
    {status: 'confirmed', name: 'Asha'},
  ]);
});

test('keeps feedback without its author', async () => {
  const user = await createSignedInUser(server);
  await server.db
    .insert(feedback)
    .values({userId: user.id, text: 'Add tractors', appVersion: '1.0'});

  await user.client.delete('/me');

  expect(await server.db.select().from(feedback)).toMatchObject([
    {userId: null, text: 'Add tractors'},
  ]);
});

test("erases the number's last digits from the audit log", async () => {
  const editor = await createEditor(server);
  const user = await createSignedInUser(server);
  await editor.client.post(`/staff/users/${user.id}/suspend`).expect(200);

  await user.client.delete('/me');

  const {body} = await editor.client.get('/staff/audit-entries');
  expect(body.items).toMatchObject([
    {action: 'suspend', recordLabel: 'Deleted account'},
  ]);
});

test('lets a suspended user delete their account', async () => {
  const user = await createSignedInUser(server, {
    suspendedAt: server.clock.now(),
  });

  await user.client.delete('/me').expect(204);
});

test('answers concurrent deletions without a server error', async () => {
  const user = await createSignedInUser(server);

  const responses = await Promise.all(
    Array.from({length: 4}, () => user.client.delete('/me')),
  );

  expect(responses.filter(response => response.serverError)).toEqual([]);
  await user.client.get('/me').expect(401);
});
