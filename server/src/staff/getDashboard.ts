import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {bookings} from '../db/schema/bookings.js';
import {feedback} from '../db/schema/feedback.js';
import {listings} from '../db/schema/listings.js';
import {reports} from '../db/schema/reports.js';
import {defineRoute} from '../http/defineRoute.js';
import {matchUnansweredBookings} from './dealers/bookingResource.js';

export const getDashboard = defineRoute({
  operationId: 'getStaffDashboard',
  summary: 'Counts of what waits for an editor',
  method: 'get',
  path: '/staff/dashboard',
  access: 'editor',
  response: z
    .object({
      pendingListingCount: z.int(),
      openReportCount: z.int(),
      unansweredBookingCount: z.int(),
      unhandledFeedbackCount: z.int(),
    })
    .meta({id: 'StaffDashboard'}),
  handler: async ({context: {db, clock}}) => ({
    pendingListingCount: await db.$count(
      listings,
      eq(listings.status, 'pending'),
    ),
    openReportCount: await db.$count(reports, eq(reports.status, 'open')),
    unansweredBookingCount: await db.$count(
      bookings,
      matchUnansweredBookings(clock.now()),
    ),
    unhandledFeedbackCount: await db.$count(
      feedback,
      eq(feedback.isHandled, false),
    ),
  }),
});
