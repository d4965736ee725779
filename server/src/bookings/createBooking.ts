import {sql} from 'drizzle-orm';
import {z} from 'zod';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {AppContext} from '../context.js';
import {runTransaction} from '../db/database.js';
import {bookings} from '../db/schema/bookings.js';
import {getClientAddress} from '../http/clientIdentity.js';
import {defineRoute} from '../http/defineRoute.js';
import {runWithinLimits} from '../http/runWithinLimits.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {assertBookable} from './assertBookable.js';
import {
  assertBelowDailyGuestLimit,
  assertBelowOpenLimit,
  guestAddressLimit,
  verifiedUserLimit,
} from './bookingLimits.js';
import {loadBooking, type BookingRow} from './bookingQueries.js';
import {
  bookingSchema,
  createBookingRequestSchema,
  type CreateBookingRequest,
} from './bookingSchemas.js';
import {createBookingToken} from './bookingTokens.js';
import {
  createIdConflictError,
  findRepeatedBooking,
} from './findRepeatedBooking.js';
import {notifyDealerJob} from './notifyDealerJob.js';

const createdBookingSchema = z
  .object({
    ...bookingSchema.shape,
    bookingToken: z
      .string()
      .optional()
      .describe("For a guest's booking: the value of `X-Booking-Token`"),
  })
  .meta({id: 'CreatedBooking'});

export const createBooking = defineRoute({
  operationId: 'createBooking',
  summary: 'Request a test drive; an identical repeat returns the same booking',
  method: 'post',
  path: '/bookings',
  access: 'optional',
  body: createBookingRequestSchema,
  response: createdBookingSchema,
  status: 201,
  async handler({context, user, body, request}) {
    // A user who books on another person's number has the limits of a guest.
    const limitUse =
      user?.phone === body.phone
        ? {limit: verifiedUserLimit, key: user.id}
        : {limit: guestAddressLimit, key: getClientAddress(request)};
    const {id, userId} =
      (await findRepeatedBooking(context.db, user, body)) ??
      (await runWithinLimits(context, [limitUse], () =>
        insertBooking(context, user, body),
      ));
    return {
      ...(await loadBooking(context, id)),
      bookingToken: userId ? undefined : createBookingToken(context, id),
    };
  },
});

function insertBooking(
  context: AppContext,
  user: AuthenticatedUser | null,
  body: CreateBookingRequest,
): Promise<BookingRow> {
  const {id, variantId, dealerId, date, slot, name, phone} = body;
  const now = context.clock.now();
  return runTransaction(context.db, async tx => {
    // A guest has no row to lock, so requests on one number are serialized by this.
    await tx.execute(
      sql`SELECT pg_advisory_xact_lock(hashtext('bookings'), hashtext(${phone}))`,
    );
    const concurrentRepeat = await findRepeatedBooking(tx, user, body);
    if (concurrentRepeat) {
      return concurrentRepeat;
    }
    await assertBookable(tx, body, now);
    await assertBelowOpenLimit(tx, phone, now);
    if (user?.phone !== phone) {
      await assertBelowDailyGuestLimit(tx, phone, now);
    }
    const [booking] = await tx
      .insert(bookings)
      .values({
        id,
        userId: user?.id,
        variantId,
        dealerId,
        date,
        slot,
        name,
        phone,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (!booking) {
      throw createIdConflictError(id);
    }
    await enqueueJob(context, tx, notifyDealerJob, {
      bookingId: id,
      templateName: 'dealerNewBooking',
    });
    return booking;
  });
}
