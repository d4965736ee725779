import {expect, test} from 'vitest';
import {DAY_MS} from '../../src/calendar.js';
import {deletePastViewsJob} from '../../src/listings/deletePastViewsJob.js';
import {createListing} from '../factories/listings.js';
import {createEditor, createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function viewListing(listingId: string, installationId = 'first') {
  return server.guest
    .get(`/listings/${listingId}`)
    .set('X-Installation-Id', installationId);
}

test("shows the seller's name and the share link, but no phone number", async () => {
  const seller = await createSignedInUser(server, {displayName: 'Rohit'});
  const {id} = await createListing(server, {
    sellerId: seller.id,
    contactPreference: 'chatAndCall',
  });

  const response = await viewListing(id);

  expect(response.body).toMatchObject({
    seller: {displayName: 'Rohit'},
    isOwner: false,
    shareUrl: `https://pahiya.test/l/${id}`,
  });
  expect(response.text).not.toContain(seller.phone.slice(3));
});

test.each(['pending', 'rejected'] as const)(
  'only the seller and editors can read a %s listing',
  async status => {
    const seller = await createSignedInUser(server);
    const {id} = await createListing(server, {sellerId: seller.id, status});
    const otherUser = await createSignedInUser(server);
    const editor = await createEditor(server);

    await server.guest.get(`/listings/${id}`).expect(404);
    await otherUser.client.get(`/listings/${id}`).expect(404);
    await seller.client.get(`/listings/${id}`).expect(200);
    await editor.client.get(`/listings/${id}`).expect(200);
  },
);

test('shows a listing past its expiry as expired', async () => {
  const {id} = await createListing(server);
  server.clock.advanceTime(60 * DAY_MS);

  expect((await viewListing(id)).body.status).toBe('expired');
});

test('counts concurrent views once per viewer', async () => {
  const {id} = await createListing(server);

  await Promise.all(
    ['first', 'first', 'first', 'second', 'second'].map(installationId =>
      viewListing(id, installationId).expect(200),
    ),
  );

  expect((await viewListing(id)).body.views).toBe(2);
});

test('counts the same viewer again on the next day', async () => {
  const {id} = await createListing(server);
  await viewListing(id);
  server.clock.advanceTime(DAY_MS);

  expect((await viewListing(id)).body.views).toBe(2);
});

test("the view clean-up keeps today's viewers", async () => {
  const {id} = await createListing(server);
  await viewListing(id);

  await deletePastViewsJob.handler(server.context, {});

  expect((await viewListing(id)).body.views).toBe(1);
});

test("does not count the seller's view", async () => {
  const seller = await createSignedInUser(server);
  const {id} = await createListing(server, {sellerId: seller.id});

  const response = await seller.client.get(`/listings/${id}`);

  expect(response.body).toMatchObject({isOwner: true, views: 0});
});

test('answers an unchanged poll with 304', async () => {
  const {id} = await createListing(server);
  const {headers} = await viewListing(id);

  await viewListing(id).set('If-None-Match', headers.etag).expect(304);
});
