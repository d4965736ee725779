import {and, eq, or} from 'drizzle-orm';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {AppContext} from '../context.js';
import {users} from '../db/schema/accounts.js';
import {dealers} from '../db/schema/dealers.js';
import {enquiries} from '../db/schema/enquiries.js';
import {listings} from '../db/schema/listings.js';
import {ApiError, createFieldError} from '../http/ApiError.js';
import {getListingStatus} from '../listings/listingLifecycle.js';
import {matchListingParties} from './enquiryAccess.js';
import {enquiryListingFields, toEnquiryListing} from './enquiryListing.js';
import type {EnquirySubject, SubjectIds} from './enquirySchemas.js';

export interface ResolvedSubject {
  /** The buyer's existing enquiry on the subject. */
  enquiryId: string | null;
  subject: EnquirySubject;
}

/** Throws unless `buyer` has an enquiry on the listing or dealer, or may start one. */
export async function resolveSubject(
  context: AppContext,
  buyer: AuthenticatedUser,
  {listingId, dealerId}: SubjectIds,
): Promise<ResolvedSubject> {
  if (listingId && !dealerId) {
    return resolveListing(context, buyer, listingId);
  }
  if (dealerId && !listingId) {
    return resolveDealer(context, buyer, dealerId);
  }
  throw createFieldError(
    'listingId',
    listingId ? 'INVALID' : 'REQUIRED',
    'Exactly one of listingId and dealerId is required',
  );
}

async function resolveListing(
  context: AppContext,
  buyer: AuthenticatedUser,
  listingId: string,
): Promise<ResolvedSubject> {
  const now = context.clock.now();
  const [row] = await context.db
    .select({
      listing: enquiryListingFields,
      sellerName: users.displayName,
      enquiryId: enquiries.id,
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .leftJoin(
      enquiries,
      and(eq(enquiries.listingId, listingId), eq(enquiries.buyerId, buyer.id)),
    )
    .where(eq(listings.id, listingId));
  if (row?.listing.sellerId === buyer.id) {
    throw new ApiError('OWN_CONTENT', 'The caller is the seller of listingId');
  }
  if (!row || !(row.listing.approvedAt || row.enquiryId)) {
    throw new ApiError('NOT_FOUND', `No public listing has id ${listingId}`);
  }
  const {listing, enquiryId} = row;
  if (!enquiryId) {
    if (getListingStatus(listing, now) !== 'live') {
      throw new ApiError('LISTING_UNAVAILABLE', 'The listing is not live');
    }
    await assertNotBlocked(context, buyer.id, listing.sellerId);
  }
  return {
    enquiryId,
    subject: {
      otherPartyName: row.sellerName,
      listing: toEnquiryListing(listing, 'buyer', now),
      dealer: null,
    },
  };
}

async function resolveDealer(
  {db}: AppContext,
  buyer: AuthenticatedUser,
  dealerId: string,
): Promise<ResolvedSubject> {
  const [row] = await db
    .select({dealer: dealers, enquiryId: enquiries.id})
    .from(dealers)
    .leftJoin(
      enquiries,
      and(eq(enquiries.dealerId, dealerId), eq(enquiries.buyerId, buyer.id)),
    )
    .where(and(eq(dealers.id, dealerId), eq(dealers.verified, true)));
  if (!row) {
    throw new ApiError('NOT_FOUND', `No verified dealer has id ${dealerId}`);
  }
  const {id, name, addressText, loginPhone} = row.dealer;
  if (loginPhone === buyer.phone) {
    throw new ApiError('OWN_CONTENT', 'The caller signs in for dealerId');
  }
  return {
    enquiryId: row.enquiryId,
    subject: {
      otherPartyName: name,
      listing: null,
      dealer: {id, name, addressText},
    },
  };
}

async function assertNotBlocked(
  {db}: AppContext,
  buyerId: string,
  sellerId: string,
): Promise<void> {
  const blockedCount = await db.$count(
    enquiries,
    and(
      or(
        matchListingParties(buyerId, sellerId),
        matchListingParties(sellerId, buyerId),
      ),
      or(
        eq(enquiries.isBlockedByBuyer, true),
        eq(enquiries.isBlockedBySeller, true),
      ),
    ),
  );
  if (blockedCount > 0) {
    throw new ApiError(
      'ENQUIRY_BLOCKED',
      'The caller or the seller has blocked the other',
    );
  }
}
