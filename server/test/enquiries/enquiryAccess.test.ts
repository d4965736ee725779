import {describe, expect, test} from 'vitest';
import {dealers} from '../../src/db/schema/dealers.js';
import {listings} from '../../src/db/schema/listings.js';
import {
  createDealerEnquiry,
  createListingEnquiry,
  createMessageBody,
} from '../factories/enquiries.js';
import {createEditor, createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

describe.each([
  ['get', 'messages'],
  ['post', 'messages'],
  ['post', 'mark-read'],
  ['post', 'block'],
  ['post', 'unblock'],
] as const)('%s /enquiries/{id}/%s', (method, action) => {
  test('refuses a guest', async () => {
    const {id} = await createListingEnquiry(server);

    const response = await server.guest[method](`/enquiries/${id}/${action}`);

    expect(response.status).toBe(401);
  });

  test('hides the enquiry from a third party, even an editor', async () => {
    const {id} = await createListingEnquiry(server);
    const {client} = await createEditor(server);

    const response = await client[method](`/enquiries/${id}/${action}`).send(
      createMessageBody(),
    );

    expect(response.status).toBe(404);
  });
});

test("lists no enquiry of other users for a listing's id", async () => {
  const {listing} = await createListingEnquiry(server);
  const {client} = await createSignedInUser(server);

  const response = await client.get(`/enquiries?listingId=${listing.id}`);

  expect(response.body.items).toEqual([]);
});

test("makes the dealer's login phone the seller", async () => {
  const {id, seller} = await createDealerEnquiry(server);

  const response = await seller.client.get('/enquiries');

  expect(response.body.items).toMatchObject([{id, side: 'seller'}]);
});

test('ends the access of a dealer that is no longer verified', async () => {
  const {id, seller} = await createDealerEnquiry(server);
  await server.db.update(dealers).set({verified: false});

  const response = await seller.client.get(`/enquiries/${id}/messages`);

  expect(response.status).toBe(404);
});

test("gives the seller's number to the buyer under chatAndCall", async () => {
  const {id, buyer, seller} = await createListingEnquiry(server, {
    contactPreference: 'chatAndCall',
  });

  const response = await buyer.client.get(`/enquiries/${id}/messages`);

  expect(response.body.sellerPhone).toBe(seller.phone);
});

test('gives no number under chatOnly', async () => {
  const {id, buyer} = await createListingEnquiry(server);

  const response = await buyer.client.get(`/enquiries/${id}/messages`);

  expect(response.text).not.toContain('+91');
});

test('gives no number to the seller', async () => {
  const {id, seller} = await createListingEnquiry(server, {
    contactPreference: 'chatAndCall',
  });

  const response = await seller.client.get(`/enquiries/${id}/messages`);

  expect(response.text).not.toContain('+91');
});

test('gives no number for a listing that was taken down', async () => {
  const editor = await createEditor(server);
  const {id, buyer, listing} = await createListingEnquiry(server, {
    contactPreference: 'chatAndCall',
  });
  await editor.client
    .post(`/staff/listings/${listing.id}/take-down`)
    .send({reason: 'Fraud'})
    .expect(200);

  const response = await buyer.client.get(`/enquiries/${id}/messages`);

  expect(response.body.sellerPhone).toBeNull();
});

test('gives no number to a blocked buyer', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server, {
    contactPreference: 'chatAndCall',
  });
  await seller.client.post(`/enquiries/${id}/block`);

  const response = await buyer.client.get(`/enquiries/${id}/messages`);

  expect(response.body.sellerPhone).toBeNull();
});

test("gives a dealer's public number, not its login phone", async () => {
  const {id, buyer, dealer} = await createDealerEnquiry(server);

  const response = await buyer.client.get(`/enquiries/${id}/messages`);

  expect(response.text.match(/\+91\d+/g)).toEqual([dealer.phone]);
});

test('hides unmoderated listing content from the buyer', async () => {
  const {buyer, listing} = await createListingEnquiry(server, {
    customBrandName: 'Premier',
    customModelName: 'Padmini',
  });
  await server.db.update(listings).set({status: 'rejected', approvedAt: null});

  const response = await buyer.client.get('/enquiries');

  expect(response.body.items[0].listing).toEqual({
    id: listing.id,
    status: 'pending',
    title: null,
    price: null,
    coverUrl: null,
  });
});
