import {and, inArray} from 'drizzle-orm';
import {z} from 'zod';
import {
  createSortKeyExpression,
  selectBookings,
  toBooking,
} from '../bookings/bookingQueries.js';
import {bookingStatusSchema} from '../bookings/bookingSchemas.js';
import {bookings} from '../db/schema/bookings.js';
import {defineRoute} from '../http/defineRoute.js';
import {idSchema} from '../http/fieldSchemas.js';
import {matchIfSet} from '../staff/resources/sqlFragments.js';
import {
  createStaffPageSchema,
  staffPageQuerySchema,
} from '../staff/staffPagination.js';
import {dealerBookingSchema, toDealerBooking} from './dealerBookings.js';
import {loadOwnDealers} from './loadOwnDealers.js';

export const listDealerBookings = defineRoute({
  operationId: 'listDealerBookings',
  summary: "The bookings at the caller's dealerships, open ones first",
  method: 'get',
  path: '/dealer/bookings',
  access: 'user',
  query: staffPageQuerySchema.extend({
    status: bookingStatusSchema.optional(),
    dealerId: idSchema.optional(),
  }),
  response: createStaffPageSchema(dealerBookingSchema)
    .extend({totalCount: z.int()})
    .meta({
      id: 'DealerBookingPage',
    }),
  async handler({context, user, query}) {
    const now = context.clock.now();
    const ownDealers = await loadOwnDealers(context.db, user);
    const condition = and(
      inArray(
        bookings.dealerId,
        ownDealers.map(dealer => dealer.id),
      ),
      matchIfSet(bookings.dealerId, query.dealerId),
      matchIfSet(bookings.status, query.status),
    );
    const rows = await selectBookings(context.db, now)
      .where(condition)
      .orderBy(createSortKeyExpression(now), bookings.slot, bookings.id)
      .offset(query.offset)
      .limit(query.limit);
    return {
      items: rows.map(row => toDealerBooking(toBooking(row), now)),
      totalCount: await context.db.$count(bookings, condition),
    };
  },
});
