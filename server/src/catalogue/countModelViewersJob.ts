import {eq, lte, ne} from 'drizzle-orm';
import {addDays, getIndiaDate} from '../calendar.js';
import {models, modelViews} from '../db/schema/catalogue.js';
import {defineJob} from '../jobs/defineJob.js';

const TRENDING_DAY_COUNT = 7;

export const countModelViewersJob = defineJob({
  name: 'count-model-viewers',
  cron: '* * * * *',
  async handler({db, clock}) {
    const cutoffDate = getIndiaDate(addDays(clock.now(), -TRENDING_DAY_COUNT));
    await db.delete(modelViews).where(lte(modelViews.lastViewedOn, cutoffDate));
    const viewerCount = db.$count(
      modelViews,
      eq(modelViews.modelId, models.id),
    );
    await db
      .update(models)
      .set({viewerCount})
      .where(ne(models.viewerCount, viewerCount));
  },
});
