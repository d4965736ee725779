import {eq} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import type {Transaction} from '../db/database.js';
import {bookings} from '../db/schema/bookings.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {notifyDealerJob} from './notifyDealerJob.js';

/** Cancels an open booking that `tx` has locked, and queues the SMS to its dealer. */
export async function applyCustomerCancellation(
  context: AppContext,
  tx: Transaction,
  bookingId: string,
): Promise<void> {
  await tx
    .update(bookings)
    .set({status: 'cancelled'})
    .where(eq(bookings.id, bookingId));
  await enqueueJob(context, tx, notifyDealerJob, {
    bookingId,
    templateName: 'bookingCancelledByCustomer',
  });
}
