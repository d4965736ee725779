import {and, eq, or} from 'drizzle-orm';
import {applyCustomerCancellation} from '../bookings/applyCustomerCancellation.js';
import {matchOpenBookings} from '../bookings/bookingQueries.js';
import type {AppContext} from '../context.js';
import {runTransaction} from '../db/database.js';
import {otpCodes, users} from '../db/schema/accounts.js';
import {auditEntries} from '../db/schema/auditEntries.js';
import {bookings} from '../db/schema/bookings.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {deleteOrphanedPhotosJob} from '../uploads/deleteOrphanedPhotosJob.js';
import {retainSuspension} from './retainedSuspensions.js';

/**
 * Erases what is stored about `phone`, whose owner the caller has verified. Guest
 * bookings are erased too, so a number that has no account is not an error.
 */
export async function deleteAccount(
  context: AppContext,
  phone: string,
): Promise<void> {
  await runTransaction(context.db, async tx => {
    // The lock holds back concurrent writes that reference the user.
    const [user] = await tx
      .select()
      .from(users)
      .where(eq(users.phone, phone))
      .for('update');
    const isOwnBooking = or(
      eq(bookings.phone, phone),
      user && eq(bookings.userId, user.id),
    );
    const openBookings = await tx
      .select({id: bookings.id})
      .from(bookings)
      .where(and(isOwnBooking, matchOpenBookings(context.clock.now())))
      .for('update');
    for (const {id} of openBookings) {
      await applyCustomerCancellation(context, tx, id);
    }
    await tx
      .update(bookings)
      .set({name: null, phone: null})
      .where(isOwnBooking);
    await tx.delete(otpCodes).where(eq(otpCodes.phone, phone));
    if (user) {
      await retainSuspension(context, tx, user);
      // An entry about a user is labelled with the last digits of their number.
      await tx
        .update(auditEntries)
        .set({recordLabel: 'Deleted account'})
        .where(eq(auditEntries.recordId, user.id));
    }
    // Foreign keys delete sessions, listings, reviews, enquiries and reports, and
    // unlink feedback and uploads.
    await tx.delete(users).where(eq(users.phone, phone));
    await enqueueJob(context, tx, deleteOrphanedPhotosJob, {});
  });
  context.responseCache.clear();
}
