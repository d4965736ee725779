import {randomUUID} from 'node:crypto';
import type {listings} from '../../src/db/schema/listings.js';
import type {TestServer} from '../support/setUpTestServer.js';
import {createDealer} from './dealers.js';
import {createListing} from './listings.js';
import {createSignedInUser} from './users.js';

type SignedInUser = Awaited<ReturnType<typeof createSignedInUser>>;

export function createMessageBody(message = 'Is it still available?') {
  return {messageId: randomUUID(), message};
}

export function postEnquiry(buyer: SignedInUser, values: object) {
  return buyer.client
    .post('/enquiries')
    .send({...createMessageBody(), ...values});
}

export function postMessage(
  sender: SignedInUser,
  enquiryId: string,
  message?: string,
) {
  return sender.client
    .post(`/enquiries/${enquiryId}/messages`)
    .send(createMessageBody(message));
}

/** Asha's enquiry on Rohit's listing, with one message that he has not read. */
export async function createListingEnquiry(
  server: TestServer,
  listingValues: Partial<typeof listings.$inferInsert> = {},
) {
  const buyer = await createSignedInUser(server, {displayName: 'Asha'});
  const seller = await createSignedInUser(server, {displayName: 'Rohit'});
  const listing = await createListing(server, {
    sellerId: seller.id,
    ...listingValues,
  });
  const {body} = await postEnquiry(buyer, {listingId: listing.id}).expect(201);
  return {id: body.id, messageId: body.lastMessage.id, buyer, seller, listing};
}

/** `seller` is the user who signs in for the dealer. */
export async function createDealerEnquiry(server: TestServer) {
  const buyer = await createSignedInUser(server, {displayName: 'Asha'});
  const seller = await createSignedInUser(server, {displayName: 'Imran'});
  const dealer = await createDealer(server, {loginPhone: seller.phone});
  const {body} = await postEnquiry(buyer, {dealerId: dealer.id}).expect(201);
  return {id: body.id, buyer, seller, dealer};
}
