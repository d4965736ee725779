import {HOUR_MS} from '../calendar.js';
import {models} from '../db/schema/catalogue.js';
import {defineJob} from '../jobs/defineJob.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {refreshPriceEstimatesJob} from './refreshPriceEstimatesJob.js';

const REFRESH_PERIOD_MS = 4 * HOUR_MS;

/** Spreads the models over the night, so that the refresh adds no peak of load. */
export const schedulePriceRefreshJob = defineJob({
  name: 'schedule-price-refresh',
  cron: '0 1 * * *',
  async handler(context) {
    const rows = await context.db.select({modelId: models.id}).from(models);
    for (const [index, {modelId}] of rows.entries()) {
      await enqueueJob(
        context,
        context.db,
        refreshPriceEstimatesJob,
        {modelId, scope: 'all'},
        (REFRESH_PERIOD_MS * index) / rows.length,
      );
    }
  },
});
