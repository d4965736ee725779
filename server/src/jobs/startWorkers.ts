import type PgBoss from 'pg-boss';
import type {AppContext} from '../context.js';
import {isDatabaseUnavailable} from '../db/databaseErrors.js';
import type {Job} from './defineJob.js';
import {jobs} from './jobs.js';

const BATCH_SIZE = 20;

export async function startWorkers(context: AppContext): Promise<void> {
  process.on('unhandledRejection', error => handleRejection(context, error));
  for (const job of jobs) {
    await context.jobQueue.work<object>(
      job.name,
      {batchSize: job.cron ? 1 : BATCH_SIZE},
      batch => runBatch(context, job, batch),
    );
    if (job.cron) {
      await context.jobQueue.schedule(
        job.name,
        job.cron,
        {},
        {tz: 'Asia/Kolkata'},
      );
    }
  }
}

/**
 * pg-boss 10 does not await the query that records a job's result, so a database outage
 * at that moment would end the process. The job is retried when it expires.
 */
function handleRejection({logger}: AppContext, error: unknown): void {
  if (!isDatabaseUnavailable(error)) {
    throw error;
  }
  logger.error({error}, 'A job result was not recorded');
}

/**
 * Fails entries individually, since a rejection would retry the whole batch. That waits
 * for the last entry: pg-boss then completes every active one, which would include an
 * entry whose retry another server has already started.
 */
async function runBatch(
  context: AppContext,
  job: Job,
  batch: Array<PgBoss.Job<object>>,
): Promise<void> {
  const failedIds: string[] = [];
  await Promise.all(
    batch.map(async entry => {
      try {
        await job.handler(context, entry.data);
      } catch (error) {
        context.logger.error({error, job: job.name}, 'Job failed');
        failedIds.push(entry.id);
      }
    }),
  );
  for (const id of failedIds) {
    await context.jobQueue.fail(job.name, id);
  }
}
