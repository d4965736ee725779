import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createDealer} from '../factories/dealers.js';
import {
  createListingEnquiry,
  createMessageBody,
  postEnquiry,
} from '../factories/enquiries.js';
import {createListing} from '../factories/listings.js';
import {createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('refuses a guest', async () => {
  const listing = await createListing(server);

  const response = await server.guest
    .post('/enquiries')
    .send({listingId: listing.id, ...createMessageBody()});

  expect(response.status).toBe(401);
});

test("puts the enquiry in the seller's inbox as unread", async () => {
  const {id, seller} = await createListingEnquiry(server);

  const response = await seller.client.get('/enquiries');

  expect(response.body.items).toMatchObject([
    {
      id,
      side: 'seller',
      otherPartyName: 'Asha',
      unreadCount: 1,
      lastMessage: {message: 'Is it still available?'},
    },
  ]);
});

test("refuses an enquiry on the caller's own listing", async () => {
  const seller = await createSignedInUser(server);
  const listing = await createListing(server, {sellerId: seller.id});

  const response = await postEnquiry(seller, {listingId: listing.id});

  expect(response.body.errorCode).toBe('OWN_CONTENT');
});

test("refuses an enquiry to the caller's own dealership", async () => {
  const user = await createSignedInUser(server);
  const dealer = await createDealer(server, {loginPhone: user.phone});

  const response = await postEnquiry(user, {dealerId: dealer.id});

  expect(response.body.errorCode).toBe('OWN_CONTENT');
});

test.each([
  ['pending', 'NOT_FOUND'],
  ['rejected', 'NOT_FOUND'],
  ['sold', 'LISTING_UNAVAILABLE'],
  ['expired', 'LISTING_UNAVAILABLE'],
] as const)('refuses a %s listing with %s', async (status, errorCode) => {
  const buyer = await createSignedInUser(server);
  const listing = await createListing(server, {status});

  const response = await postEnquiry(buyer, {listingId: listing.id});

  expect(response.body.errorCode).toBe(errorCode);
});

test('refuses an unverified dealer', async () => {
  const buyer = await createSignedInUser(server);
  const dealer = await createDealer(server, {verified: false});

  const response = await postEnquiry(buyer, {dealerId: dealer.id});

  expect(response.status).toBe(404);
});

test.each([
  ['no subject', {listingId: undefined}, 'listingId'],
  ['two subjects', {dealerId: randomUUID()}, 'listingId'],
  ['a blank message', {message: '  '}, 'message'],
  ['a message of 501 characters', {message: 'a'.repeat(501)}, 'message'],
  ['a NUL character', {message: 'a\0'}, 'message'],
  ['a malformed message id', {messageId: '7'}, 'messageId'],
])('refuses %s', async (_description, values, fieldName) => {
  const buyer = await createSignedInUser(server);

  const response = await postEnquiry(buyer, {
    listingId: randomUUID(),
    ...values,
  });

  expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
});

test('stores one message for concurrent repeats of a request', async () => {
  const buyer = await createSignedInUser(server);
  const listing = await createListing(server);
  const values = {listingId: listing.id, messageId: randomUUID()};

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => postEnquiry(buyer, values).expect(201)),
  );

  const page = await buyer.client.get(
    `/enquiries/${responses[0].body.id}/messages`,
  );
  expect(page.body.items).toHaveLength(1);
});

test('puts concurrent first messages in one enquiry', async () => {
  const buyer = await createSignedInUser(server);
  const dealer = await createDealer(server);

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() =>
      postEnquiry(buyer, {dealerId: dealer.id}).expect(201),
    ),
  );

  expect(new Set(responses.map(({body}) => body.id)).size).toBe(1);
});

test("leaves no enquiry behind when messageId is another user's", async () => {
  const {listing, messageId} = await createListingEnquiry(server);
  const buyer = await createSignedInUser(server);

  await postEnquiry(buyer, {listingId: listing.id, messageId}).expect(409);

  expect((await buyer.client.get('/enquiries')).body.items).toEqual([]);
});

test('refuses the 51st new enquiry of a day', async () => {
  const buyer = await createSignedInUser(server);
  const {sellerId, modelId} = await createListing(server);
  const listings = await Promise.all(
    Array.from({length: 51}, () => createListing(server, {sellerId, modelId})),
  );
  for (const listing of listings.slice(1)) {
    await postEnquiry(buyer, {listingId: listing.id}).expect(201);
  }

  const response = await postEnquiry(buyer, {listingId: listings[0].id});

  expect(response.status).toBe(429);
});

test('looks up the existing enquiry on a listing, with its messages', async () => {
  const {id, messageId, buyer, listing} = await createListingEnquiry(server);

  const response = await buyer.client.get(
    `/enquiries/lookup?listingId=${listing.id}`,
  );

  expect(response.body).toMatchObject({
    enquiryId: id,
    messagePage: {enquiry: {id}, items: [{id: messageId}]},
  });
});

test("looks up the subject, and no other buyer's enquiry", async () => {
  const {listing} = await createListingEnquiry(server);
  const buyer = await createSignedInUser(server);

  const response = await buyer.client.get(
    `/enquiries/lookup?listingId=${listing.id}`,
  );

  expect(response.body).toMatchObject({
    enquiryId: null,
    messagePage: null,
    subject: {otherPartyName: 'Rohit', listing: {price: listing.price}},
  });
});
