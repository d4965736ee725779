import type {AppContext} from '../context.js';
import type {QueryExecutor} from '../db/database.js';
import type {Job} from './defineJob.js';

/** pg-boss doubles the delay each time, so 14 retries span 23 to 45 hours. */
const RETRY_OPTIONS = {retryLimit: 14, retryDelay: 5, retryBackoff: true};

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Data extends object>(
  context: AppContext,
  executor: QueryExecutor,
  job: Job<Data>,
  data: Data,
  delayMs = 0,
): Promise<void> {
  await context.jobQueue.send(job.name, data, {
    ...RETRY_OPTIONS,
    startAfter: delayMs / 1000,
    // A job held by a killed process is retried after this long.
    expireInSeconds: 120,
    db: {executeSql: (text, values) => executor.$client.query(text, values)},
  });
}
