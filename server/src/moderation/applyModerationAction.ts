import {eq} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import type {Transaction} from '../db/database.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {listings} from '../db/schema/listings.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import type {ListingRow} from '../listings/listingLifecycle.js';
import {
  formatListingTitle,
  listingSummaryFields,
} from '../listings/listingQueries.js';
import {notifySellerJob} from '../listings/notifySellerJob.js';
import {recordAuditEntry} from '../staff/recordAuditEntry.js';

interface ModerationAction {
  actorId: string;
  action: 'approve' | 'reject' | 'takeDown' | 'mapModel';
  /** The row as `tx` locked it. */
  listing: ListingRow;
  newValues: Partial<ListingRow>;
}

/** Writes `newValues` with an audit entry, and notifies the seller of a decision. */
export async function applyModerationAction(
  context: AppContext,
  tx: Transaction,
  {actorId, action, listing, newValues}: ModerationAction,
): Promise<void> {
  const updatedRows = await tx
    .update(listings)
    .set(newValues)
    .where(eq(listings.id, listing.id))
    .returning(listingSummaryFields);
  await recordAuditEntry(context, tx, {
    actorId,
    action,
    resource: 'listings',
    recordId: listing.id,
    recordLabel: formatListingTitle(getOnlyRow(updatedRows)),
    previousValues: listing,
    newValues,
  });
  const {status} = newValues;
  if (status === 'live' || status === 'rejected') {
    await enqueueJob(context, tx, notifySellerJob, {
      listingId: listing.id,
      status,
    });
  }
}

/** Clearing `approvedAt` hides the content, and rules out a renewal. */
export function createRejection(reason: string): Partial<ListingRow> {
  return {
    status: 'rejected',
    rejectionReason: reason,
    approvedAt: null,
    expiresAt: null,
  };
}
