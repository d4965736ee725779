import {eq} from 'drizzle-orm';
import {loadBooking, type BookingRow} from '../bookings/bookingQueries.js';
import {notifyCustomerJob} from '../bookings/notifyCustomerJob.js';
import {getIndiaDate} from '../calendar.js';
import type {AppContext} from '../context.js';
import {runTransaction, type Transaction} from '../db/database.js';
import {bookings} from '../db/schema/bookings.js';
import {ApiError} from '../http/ApiError.js';
import {defineRoute, type Route} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {
  dealerBookingSchema,
  getAvailableActions,
  toDealerBooking,
  type BookingAction,
} from './dealerBookings.js';
import {loadOwnDealers} from './loadOwnDealers.js';

const STATUS_BY_ACTION = {
  confirm: 'confirmed',
  cancel: 'cancelled',
  complete: 'completed',
} as const;

export function createBookingActionRoute(action: BookingAction): Route {
  return defineRoute({
    operationId: `${action}DealerBooking`,
    summary: `Mark a booking at the caller's dealership as ${STATUS_BY_ACTION[action]}`,
    method: 'post',
    path: `/dealer/bookings/{id}/${action}`,
    access: 'user',
    params: idParamsSchema,
    response: dealerBookingSchema,
    async handler({context, user, params}) {
      const ownDealers = await loadOwnDealers(context.db, user);
      await runTransaction(context.db, async tx => {
        const [booking] = await tx
          .select()
          .from(bookings)
          .where(eq(bookings.id, params.id))
          .for('update');
        if (!booking || !ownDealers.some(({id}) => id === booking.dealerId)) {
          throw new ApiError(
            'NOT_FOUND',
            `The caller has no booking ${params.id}`,
          );
        }
        await applyAction(context, tx, booking, action);
      });
      const booking = await loadBooking(context, params.id);
      return toDealerBooking(booking, context.clock.now());
    },
  });
}

/** A repeat of the action changes nothing and sends no second SMS. */
async function applyAction(
  context: AppContext,
  tx: Transaction,
  booking: BookingRow,
  action: BookingAction,
): Promise<void> {
  const status = STATUS_BY_ACTION[action];
  const now = context.clock.now();
  if (booking.status === status) {
    return;
  }
  if (!getAvailableActions(booking, now).includes(action)) {
    throw new ApiError(
      'STATUS_CONFLICT',
      `Cannot ${action} a ${booking.status} booking for ${booking.date}`,
    );
  }
  await tx.update(bookings).set({status}).where(eq(bookings.id, booking.id));
  // Cancelling a past booking records a missed visit, which needs no SMS.
  if (status !== 'completed' && booking.date >= getIndiaDate(now)) {
    await enqueueJob(context, tx, notifyCustomerJob, {
      bookingId: booking.id,
      status,
    });
  }
}
