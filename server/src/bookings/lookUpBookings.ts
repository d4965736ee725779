import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.js';
import {pageQuerySchema} from '../http/pagination.js';
import {matchCustomerBookings} from './bookingAccess.js';
import {bookingPageSchema} from './bookingSchemas.js';
import {loadBookingPage} from './loadBookingPage.js';

/** A read, but a POST: tokens in a URL would end up in proxy logs. */
export const lookUpBookings = defineRoute({
  operationId: 'lookUpBookings',
  summary:
    "The bookings of `bookingTokens`, together with a signed-in caller's own",
  method: 'post',
  path: '/bookings/lookup',
  access: 'optional',
  allowsSuspendedUser: true,
  query: pageQuerySchema,
  body: z
    .object({bookingTokens: z.array(z.string().max(100)).max(20)})
    .meta({id: 'LookUpBookingsRequest'}),
  response: bookingPageSchema,
  handler: ({context, user, query, body}) =>
    loadBookingPage(
      context,
      matchCustomerBookings(context, user, body.bookingTokens),
      query,
    ),
});
