import {addDays} from '../calendar.js';
import type {listings} from '../db/schema/listings.js';
import {ApiError} from '../http/ApiError.js';
import type {ListingStatus} from './listingSchemas.js';

const LIVE_DAY_COUNT = 60;

export type ListingRow = typeof listings.$inferSelect;

type StatusColumns = Pick<ListingRow, 'status' | 'expiresAt'>;

/** A live listing is expired from `expiresAt`, even before the expiry job runs. */
export function getListingStatus(row: StatusColumns, now: Date): ListingStatus {
  const isOverdue = row.expiresAt !== null && row.expiresAt <= now;
  return row.status === 'live' && isOverdue ? 'expired' : row.status;
}

export function assertListingStatus(
  row: StatusColumns,
  allowedStatuses: ListingStatus[],
  now: Date,
): void {
  const status = getListingStatus(row, now);
  if (!allowedStatuses.includes(status)) {
    throw new ApiError(
      'STATUS_CONFLICT',
      `The listing is ${status}; expected ${allowedStatuses.join(' or ')}`,
    );
  }
}

/** The column values that start a live period, at approval or renewal. */
export function createLivePeriod(
  now: Date,
): Pick<ListingRow, 'status' | 'postedAt' | 'expiresAt'> {
  return {
    status: 'live',
    postedAt: now,
    expiresAt: addDays(now, LIVE_DAY_COUNT),
  };
}
