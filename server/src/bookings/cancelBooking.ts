import {getIndiaDate} from '../calendar.js';
import {runTransaction} from '../db/database.js';
import {bookings} from '../db/schema/bookings.js';
import {ApiError, assertFound} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {applyCustomerCancellation} from './applyCustomerCancellation.js';
import {matchRequestedBooking} from './bookingAccess.js';
import {loadBooking, type BookingRow} from './bookingQueries.js';
import {bookingSchema} from './bookingSchemas.js';

export const cancelBooking = defineRoute({
  operationId: 'cancelBooking',
  summary:
    'Cancel a booking until the day before it, by bearer token or `X-Booking-Token`',
  method: 'post',
  path: '/bookings/{id}/cancel',
  access: 'optional',
  allowsSuspendedUser: true,
  params: idParamsSchema,
  response: bookingSchema,
  async handler({context, user, params, request}) {
    const condition = matchRequestedBooking(context, user, request, params.id);
    await runTransaction(context.db, async tx => {
      const [booking] = await tx
        .select()
        .from(bookings)
        .where(condition)
        .for('update');
      assertFound(booking, `Booking ${params.id}`);
      if (booking.status !== 'cancelled') {
        assertCancellable(booking, context.clock.now());
        await applyCustomerCancellation(context, tx, booking.id);
      }
    });
    return loadBooking(context, params.id);
  },
});

function assertCancellable({id, status, date}: BookingRow, now: Date): void {
  if (status === 'completed') {
    throw new ApiError('STATUS_CONFLICT', `Booking ${id} is completed`);
  }
  if (date <= getIndiaDate(now)) {
    throw new ApiError(
      'CANCELLATION_CLOSED',
      `Booking ${id} could be cancelled only before ${date}`,
    );
  }
}
