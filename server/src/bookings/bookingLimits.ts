import {and, desc, eq, gt} from 'drizzle-orm';
import {addDays, DAY_MS, HOUR_MS} from '../calendar.js';
import type {Transaction} from '../db/database.js';
import {bookings} from '../db/schema/bookings.js';
import {ApiError} from '../http/ApiError.js';
import {defineRateLimit} from '../http/rateLimit.js';
import {matchOpenBookings} from './bookingQueries.js';

const MAX_OPEN_BOOKING_COUNT = 3;
const MAX_DAILY_GUEST_BOOKING_COUNT = 6;

export const guestAddressLimit = defineRateLimit({
  name: 'guest-bookings-per-address',
  maxCount: 50,
  windowMs: HOUR_MS,
});

/** Keeps a loop of booking and cancelling from using up a dealer's SMS cap. */
export const verifiedUserLimit = defineRateLimit({
  name: 'bookings-per-user',
  maxCount: 20,
  windowMs: DAY_MS,
});

export async function assertBelowOpenLimit(
  tx: Transaction,
  phone: string,
  now: Date,
): Promise<void> {
  const openCount = await tx.$count(
    bookings,
    and(eq(bookings.phone, phone), matchOpenBookings(now)),
  );
  if (openCount >= MAX_OPEN_BOOKING_COUNT) {
    throw new ApiError(
      'BOOKING_LIMIT_REACHED',
      `phone already has ${MAX_OPEN_BOOKING_COUNT} open bookings`,
    );
  }
}

/** Counts rows and not requests, so concurrent repeats and refusals use up nothing. */
export async function assertBelowDailyGuestLimit(
  tx: Transaction,
  phone: string,
  now: Date,
): Promise<void> {
  const [oldestCounted] = await tx
    .select({createdAt: bookings.createdAt})
    .from(bookings)
    .where(
      and(eq(bookings.phone, phone), gt(bookings.createdAt, addDays(now, -1))),
    )
    .orderBy(desc(bookings.createdAt))
    .offset(MAX_DAILY_GUEST_BOOKING_COUNT - 1)
    .limit(1);
  if (oldestCounted) {
    const waitMs = oldestCounted.createdAt.getTime() + DAY_MS - now.getTime();
    throw new ApiError(
      'RATE_LIMITED',
      `phone has made ${MAX_DAILY_GUEST_BOOKING_COUNT} bookings in 24 hours`,
      {retryAfterSeconds: Math.ceil(waitMs / 1000)},
    );
  }
}
