import {lt, sql} from 'drizzle-orm';
import {getIndiaDate} from '../calendar.js';
import {listingViews} from '../db/schema/listings.js';
import {defineJob} from '../jobs/defineJob.js';

/** A day can have millions of rows, too many for one statement's timeout. */
const BATCH_SIZE = 100_000;

/** The rows only prevent a second count on the same day; `listings.views` has the total. */
export const deletePastViewsJob = defineJob({
  name: 'delete-past-listing-views',
  cron: '15 3 * * *',
  async handler({db, clock}) {
    const batch = db
      .select({ctid: sql`ctid`})
      .from(listingViews)
      .where(lt(listingViews.viewedOn, getIndiaDate(clock.now())))
      .limit(BATCH_SIZE);
    let rowCount: number | null;
    do {
      ({rowCount} = await db
        .delete(listingViews)
        .where(sql`ctid = ANY(ARRAY${batch})`));
    } while (rowCount === BATCH_SIZE);
  },
});
