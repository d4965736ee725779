import {expect, test} from 'vitest';
import {
  createDealerEnquiry,
  createListingEnquiry,
  postEnquiry,
  postMessage,
} from '../factories/enquiries.js';
import {createListing} from '../factories/listings.js';
import {createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createEnquiryBlockedBySeller() {
  const enquiry = await createListingEnquiry(server);
  await enquiry.seller.client
    .post(`/enquiries/${enquiry.id}/block`)
    .expect(204);
  return enquiry;
}

test.each(['buyer', 'seller'] as const)(
  'refuses a message from the %s of a blocked enquiry',
  async side => {
    const enquiry = await createEnquiryBlockedBySeller();

    const response = await postMessage(enquiry[side], enquiry.id);

    expect(response.body.errorCode).toBe('ENQUIRY_BLOCKED');
  },
);

test('lets a buyer block a dealer', async () => {
  const {id, buyer, seller} = await createDealerEnquiry(server);
  await buyer.client.post(`/enquiries/${id}/block`);

  const response = await postMessage(seller, id);

  expect(response.body.errorCode).toBe('ENQUIRY_BLOCKED');
});

test("refuses a blocked buyer on the seller's other listings", async () => {
  const {buyer, seller} = await createEnquiryBlockedBySeller();
  const listing = await createListing(server, {sellerId: seller.id});

  const response = await postEnquiry(buyer, {listingId: listing.id});

  expect(response.body.errorCode).toBe('ENQUIRY_BLOCKED');
});

test('blocks an enquiry in which the two have opposite sides', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  const listing = await createListing(server, {sellerId: buyer.id});
  const {body} = await postEnquiry(seller, {listingId: listing.id});
  await seller.client.post(`/enquiries/${id}/block`);

  const response = await postMessage(buyer, body.id);

  expect(response.body.errorCode).toBe('ENQUIRY_BLOCKED');
});

test('leaves other buyers free to enquire', async () => {
  const {listing} = await createEnquiryBlockedBySeller();
  const buyer = await createSignedInUser(server);

  const response = await postEnquiry(buyer, {listingId: listing.id});

  expect(response.status).toBe(201);
});

test('accepts messages again after an unblock', async () => {
  const {id, buyer, seller} = await createEnquiryBlockedBySeller();
  await seller.client.post(`/enquiries/${id}/unblock`);

  const response = await postMessage(buyer, id);

  expect(response.status).toBe(201);
});

test('does not let the blocked party remove the block', async () => {
  const {id, buyer} = await createEnquiryBlockedBySeller();
  await buyer.client.post(`/enquiries/${id}/unblock`);

  const response = await postMessage(buyer, id);

  expect(response.body.errorCode).toBe('ENQUIRY_BLOCKED');
});

test('records concurrent blocks by both parties', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);

  await Promise.all(
    [buyer, seller].map(({client}) => client.post(`/enquiries/${id}/block`)),
  );

  expect((await buyer.client.get('/enquiries')).body.items).toMatchObject([
    {isBlockedByCaller: true, isBlockedByOtherParty: true},
  ]);
});
