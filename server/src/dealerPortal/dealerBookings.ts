import {z} from 'zod';
import {bookingSchema, type Booking} from '../bookings/bookingSchemas.js';
import {getIndiaDate} from '../calendar.js';

const bookingActionSchema = z.enum(['confirm', 'cancel', 'complete']);

export type BookingAction = z.infer<typeof bookingActionSchema>;

export const dealerBookingSchema = z
  .object({
    ...bookingSchema.shape,
    availableActions: z.array(bookingActionSchema),
  })
  .meta({id: 'DealerBooking'});

export function toDealerBooking(
  booking: Booking,
  now: Date,
): z.infer<typeof dealerBookingSchema> {
  return {...booking, availableActions: getAvailableActions(booking, now)};
}

export function getAvailableActions(
  {status, date}: Pick<Booking, 'status' | 'date'>,
  now: Date,
): BookingAction[] {
  if (status === 'cancelled' || status === 'completed') {
    return [];
  }
  const isConfirmable = status === 'requested' && date >= getIndiaDate(now);
  return [isConfirmable ? 'confirm' : 'complete', 'cancel'];
}
