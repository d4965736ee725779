import {sql} from 'drizzle-orm';
import {getIndiaDate} from '../calendar.js';
import type {AppContext} from '../context.js';
import {createKeyedHash} from '../createKeyedHash.js';
import {listings, listingViews} from '../db/schema/listings.js';

/** Counts one view per viewer per day. Returns whether this call counted one. */
export async function recordListingView(
  context: AppContext,
  listingId: string,
  viewerKey: string,
): Promise<boolean> {
  const viewerHash = createKeyedHash(context, 'viewer', viewerKey);
  const today = getIndiaDate(context.clock.now());
  // The lock skips a listing that is being deleted, instead of violating its key.
  const {rowCount} = await context.db.execute(sql`
    WITH new_view AS (
      INSERT INTO ${listingViews} (listing_id, viewer_hash, viewed_on)
      SELECT id, ${viewerHash}, ${today} FROM ${listings}
      WHERE id = ${listingId} AND NOT EXISTS (
        SELECT FROM ${listingViews}
        WHERE (listing_id, viewed_on, viewer_hash) = (id, ${today}, ${viewerHash}))
      FOR NO KEY UPDATE
      ON CONFLICT DO NOTHING
      RETURNING listing_id
    )
    UPDATE ${listings} SET views = views + 1 FROM new_view WHERE id = listing_id`);
  return rowCount === 1;
}
