import type {Transaction} from '../db/database.js';
import type {ListingRow} from '../listings/listingLifecycle.js';
import {lockListing} from '../listings/lockListing.js';
import {assertVersion} from '../staff/assertVersion.js';

/** Throws a 409 if the content has changed since the moderator read it. */
export async function lockListingVersion(
  tx: Transaction,
  listingId: string,
  expectedVersion: number,
): Promise<ListingRow> {
  const listing = await lockListing(tx, listingId);
  assertVersion(listing.version, expectedVersion);
  return listing;
}
