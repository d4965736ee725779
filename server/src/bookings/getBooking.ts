import {assertFound} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {matchRequestedBooking} from './bookingAccess.js';
import {selectBookings, toBooking} from './bookingQueries.js';
import {bookingSchema} from './bookingSchemas.js';

export const getBooking = defineRoute({
  operationId: 'getBooking',
  summary: 'One booking, by bearer token or `X-Booking-Token`',
  method: 'get',
  path: '/bookings/{id}',
  access: 'optional',
  params: idParamsSchema,
  response: bookingSchema,
  async handler({context, user, params, request}) {
    const [row] = await selectBookings(context.db, context.clock.now()).where(
      matchRequestedBooking(context, user, request, params.id),
    );
    assertFound(row, `Booking ${params.id}`);
    return toBooking(row);
  },
});
