import {eq} from 'drizzle-orm';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {Database} from '../db/database.js';
import {enquiries} from '../db/schema/enquiries.js';
import {getSide, matchListingParties} from './enquiryAccess.js';
import {loadEnquiry} from './enquiryQueries.js';

/** Sets the block by `user` on every enquiry that they have with the other party. */
export async function setBlockState(
  db: Database,
  user: AuthenticatedUser,
  enquiryId: string,
  isBlocked: boolean,
): Promise<void> {
  const {enquiry, listing} = await loadEnquiry(db, user, enquiryId);
  const isBuyer = getSide(enquiry, user) === 'buyer';
  const blockAsBuyer = {isBlockedByBuyer: isBlocked};
  const blockAsSeller = {isBlockedBySeller: isBlocked};
  if (!listing) {
    await db
      .update(enquiries)
      .set(isBuyer ? blockAsBuyer : blockAsSeller)
      .where(eq(enquiries.id, enquiryId));
    return;
  }
  const otherPartyId = isBuyer ? listing.sellerId : enquiry.buyerId;
  await db
    .update(enquiries)
    .set(blockAsBuyer)
    .where(matchListingParties(user.id, otherPartyId));
  await db
    .update(enquiries)
    .set(blockAsSeller)
    .where(matchListingParties(otherPartyId, user.id));
}
