import {and, eq} from 'drizzle-orm';
import {dealers} from '../db/schema/dealers.js';
import {matchVerifiedDealers} from '../dealers/dealerQueries.js';
import {defineJob} from '../jobs/defineJob.js';
import {sendNotification} from '../sms/sendNotification.js';
import {loadBooking} from './bookingQueries.js';

export const notifyDealerJob = defineJob<{
  bookingId: string;
  templateName: 'dealerNewBooking' | 'bookingCancelledByCustomer';
}>({
  name: 'notify-booking-dealer',
  async handler(context, {bookingId, templateName}) {
    const booking = await loadBooking(context, bookingId);
    const [dealer] = await context.db
      .select({loginPhone: dealers.loginPhone})
      .from(dealers)
      .where(and(matchVerifiedDealers(), eq(dealers.id, booking.dealerId)));
    if (dealer?.loginPhone) {
      await sendNotification(context, dealer.loginPhone, templateName, {
        modelName: `${booking.brandName} ${booking.modelName}`,
        date: booking.date,
      });
    }
  },
});
