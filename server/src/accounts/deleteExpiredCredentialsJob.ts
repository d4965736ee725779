import {lt} from 'drizzle-orm';
import {addDays} from '../calendar.js';
import {
  otpCodes,
  retainedSuspensions,
  sessions,
} from '../db/schema/accounts.js';
import {defineJob} from '../jobs/defineJob.js';

export const deleteExpiredCredentialsJob = defineJob({
  name: 'delete-expired-credentials',
  cron: '10 * * * *',
  async handler({db, clock}) {
    const now = clock.now();
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    // A code's row holds its phone's failure count for one more day.
    await db.delete(otpCodes).where(lt(otpCodes.expiresAt, addDays(now, -1)));
    await db
      .delete(retainedSuspensions)
      .where(lt(retainedSuspensions.expiresAt, now));
  },
});
