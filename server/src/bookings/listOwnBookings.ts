import {defineRoute} from '../http/defineRoute.js';
import {pageQuerySchema} from '../http/pagination.js';
import {matchCustomerBookings} from './bookingAccess.js';
import {bookingPageSchema} from './bookingSchemas.js';
import {loadBookingPage} from './loadBookingPage.js';

export const listOwnBookings = defineRoute({
  operationId: 'listOwnBookings',
  summary: "The caller's bookings and all on their number, open ones first",
  method: 'get',
  path: '/me/bookings',
  access: 'user',
  query: pageQuerySchema,
  response: bookingPageSchema,
  handler: ({context, user, query}) =>
    loadBookingPage(context, matchCustomerBookings(context, user, []), query),
});
