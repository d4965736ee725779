import {lt} from 'drizzle-orm';
import {getIndiaDate} from '../calendar.js';
import {listingViews} from '../db/schema/listings.js';
import {defineJob} from '../jobs/defineJob.js';

/** The rows only prevent a second count on the same day; `listings.views` has the total. */
export const deletePastViewsJob = defineJob({
  name: 'delete-past-listing-views',
  cron: '15 3 * * *',
  async handler({db, clock}) {
    await db
      .delete(listingViews)
      .where(lt(listingViews.viewedOn, getIndiaDate(clock.now())));
  },
});
