import {and, count, eq, lte, ne, sql} from 'drizzle-orm';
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
    // One pass over the views; a subquery for each model would read them twice.
    const counts = db
      .select({
        modelId: models.id,
        rowCount: count(modelViews.modelId).as('row_count'),
      })
      .from(models)
      .leftJoin(modelViews, eq(modelViews.modelId, models.id))
      .groupBy(models.id)
      .as('counts');
    await db
      .update(models)
      .set({viewerCount: sql`${counts.rowCount}`})
      .from(counts)
      .where(
        and(
          eq(models.id, counts.modelId),
          ne(models.viewerCount, counts.rowCount),
        ),
      );
  },
});
