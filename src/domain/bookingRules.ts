import {addDays, getIndiaDate} from './indiaCalendar';

const MAX_DAYS_AHEAD = 30;

type BookingStatus = 'requested' | 'confirmed' | 'cancelled' | 'completed';

interface ScheduledBooking {
  status: BookingStatus;
  date: string;
}

/** From tomorrow to 30 days ahead in India, as `YYYY-MM-DD`. */
export function getBookableDates(): {minimumDate: string; maximumDate: string} {
  const today = getIndiaDate();
  return {
    minimumDate: addDays(today, 1),
    maximumDate: addDays(today, MAX_DAYS_AHEAD),
  };
}

/** `past` is a requested or confirmed booking whose date has passed. */
export function getDisplayStatus({
  status,
  date,
}: ScheduledBooking): BookingStatus | 'past' {
  const isFinal = status === 'cancelled' || status === 'completed';
  return !isFinal && date < getIndiaDate() ? 'past' : status;
}

export function isBookingOpen(booking: ScheduledBooking): boolean {
  return ['requested', 'confirmed'].includes(getDisplayStatus(booking));
}

export function isBookingCancellable(booking: ScheduledBooking): boolean {
  return isBookingOpen(booking) && booking.date > getIndiaDate();
}
