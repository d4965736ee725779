import {expect, test} from 'vitest';
import {
  createListingEnquiry,
  postEnquiry,
  postMessage,
} from '../factories/enquiries.js';
import {createListing} from '../factories/listings.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function fetchUnreadCount({client}) {
  return (await client.get('/enquiries/unread-count')).body.unreadCount;
}

async function fetchEnquiryIds({client}, query = '') {
  const response = await client.get(`/enquiries?${query}`);
  return response.body.items.map(item => item.id);
}

/** Rohit sells in the first enquiry, and buys in the second and later one. */
async function createEnquiriesOnBothSides() {
  const {id: sellingId, seller, listing} = await createListingEnquiry(server);
  server.clock.advanceTime(1_000);
  const {id: listingId} = await createListing(server);
  const {body} = await postEnquiry(seller, {listingId});
  return {user: seller, sellingId, buyingId: body.id, listing};
}

test('pages from the most recently active enquiry', async () => {
  const {user, sellingId, buyingId} = await createEnquiriesOnBothSides();
  server.clock.advanceTime(1_000);
  await postMessage(user, sellingId);

  const {body} = await user.client.get('/enquiries?limit=1');
  const laterIds = await fetchEnquiryIds(user, `cursor=${body.nextCursor}`);

  expect([body.items[0].id, ...laterIds]).toEqual([sellingId, buyingId]);
});

test('filters by listing', async () => {
  const {user, sellingId, listing} = await createEnquiriesOnBothSides();

  const ids = await fetchEnquiryIds(user, `listingId=${listing.id}`);

  expect(ids).toEqual([sellingId]);
});

test('filters by side', async () => {
  const {user, buyingId} = await createEnquiriesOnBothSides();

  expect(await fetchEnquiryIds(user, 'side=buyer')).toEqual([buyingId]);
});

test('counts an enquiry with several unread messages once', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  await postMessage(buyer, id);

  expect(await fetchUnreadCount(seller)).toBe(1);
});

test("does not count the caller's own messages", async () => {
  const {buyer} = await createListingEnquiry(server);

  expect(await fetchUnreadCount(buyer)).toBe(0);
});

test('marks the newest message read when no sequence is given', async () => {
  const {id, seller} = await createListingEnquiry(server);

  await seller.client.post(`/enquiries/${id}/mark-read`).expect(204);

  expect(await fetchUnreadCount(seller)).toBe(0);
});

test("leaves the other side's read marker", async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);

  await buyer.client.post(`/enquiries/${id}/mark-read`).expect(204);

  expect(await fetchUnreadCount(seller)).toBe(1);
});

test('leaves a message after the given sequence unread', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  const {body} = await postMessage(buyer, id);
  await postMessage(buyer, id);

  await seller.client
    .post(`/enquiries/${id}/mark-read`)
    .send({sequence: body.sequence});

  expect(await fetchUnreadCount(seller)).toBe(1);
});

test('keeps the highest of concurrent read markers', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  const {body: older} = await postMessage(buyer, id);
  const {body: newer} = await postMessage(buyer, id);

  await Promise.all(
    [newer, older, older].map(({sequence}) =>
      seller.client.post(`/enquiries/${id}/mark-read`).send({sequence}),
    ),
  );

  expect(await fetchUnreadCount(seller)).toBe(0);
});

test('never marks a future message read', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  await seller.client
    .post(`/enquiries/${id}/mark-read`)
    .send({sequence: Number.MAX_SAFE_INTEGER})
    .expect(204);

  await postMessage(buyer, id);

  expect(await fetchUnreadCount(seller)).toBe(1);
});

test('refuses a sequence that is not an integer', async () => {
  const {id, seller} = await createListingEnquiry(server);

  const response = await seller.client
    .post(`/enquiries/${id}/mark-read`)
    .send({sequence: 'last'});

  expect(response.status).toBe(422);
});
