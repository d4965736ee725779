import {eq} from 'drizzle-orm';
import type {Transaction} from '../db/database.js';
import {listings} from '../db/schema/listings.js';
import {ApiError, assertFound} from '../http/ApiError.js';
import type {ListingRow} from './listingLifecycle.js';

/** Serializes every change to one listing until `tx` ends. */
export async function lockListing(
  tx: Transaction,
  listingId: string,
): Promise<ListingRow> {
  const [listing] = await tx
    .select()
    .from(listings)
    .where(eq(listings.id, listingId))
    .for('no key update');
  assertFound(listing, `Listing ${listingId}`);
  return listing;
}

/** Another user gets a 403, or a 404 if the listing is not visible to them. */
export async function lockOwnListing(
  tx: Transaction,
  listingId: string,
  userId: string,
): Promise<ListingRow> {
  const listing = await lockListing(tx, listingId);
  if (listing.sellerId !== userId) {
    assertFound(listing.approvedAt, `Listing ${listingId}`);
    throw new ApiError('FORBIDDEN', 'Only the seller can change a listing');
  }
  return listing;
}
