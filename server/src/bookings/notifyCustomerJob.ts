import {defineJob} from '../jobs/defineJob.js';
import {sendNotification} from '../sms/sendNotification.js';
import {loadBooking} from './bookingQueries.js';

const TEMPLATE_NAMES = {
  confirmed: 'bookingConfirmed',
  cancelled: 'bookingCancelledByDealer',
} as const;

/** Sends nothing if the booking has left `status`: a retry must not confirm a cancelled one. */
export const notifyCustomerJob = defineJob<{
  bookingId: string;
  status: keyof typeof TEMPLATE_NAMES;
}>({
  name: 'notify-booking-customer',
  async handler(context, {bookingId, status}) {
    const booking = await loadBooking(context, bookingId);
    if (booking.phone && booking.status === status) {
      await sendNotification(context, booking.phone, TEMPLATE_NAMES[status], {
        dealerName: booking.dealer.name,
        modelName: `${booking.brandName} ${booking.modelName}`,
        date: booking.date,
      });
    }
  },
});
