import {lt} from 'drizzle-orm';
import {rateLimits} from '../db/schema/rateLimits.js';
import {defineJob} from '../jobs/defineJob.js';

export const rateLimitJobs = [
  defineJob({
    name: 'delete-expired-rate-limits',
    cron: '5 * * * *',
    async handler({db}) {
      await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    },
  }),
];
