import type {Transaction} from '../db/database.js';
import {ApiError} from '../http/ApiError.js';
import type {ListingRow} from '../listings/listingLifecycle.js';
import {lockListing} from '../listings/lockListing.js';

/** Throws a 409 if the content has changed since the moderator read it. */
export async function lockListingVersion(
  tx: Transaction,
  listingId: string,
  expectedVersion: number,
): Promise<ListingRow> {
  const listing = await lockListing(tx, listingId);
  if (listing.version !== expectedVersion) {
    throw new ApiError(
      'VERSION_CONFLICT',
      `expectedVersion is ${expectedVersion}, but the listing is at version ${listing.version}`,
    );
  }
  return listing;
}
