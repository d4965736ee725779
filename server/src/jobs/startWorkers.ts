import type PgBoss from 'pg-boss';
import type {AppContext} from '../context.js';
import type {Job} from './defineJob.js';
import {jobs} from './jobs.js';

const BATCH_SIZE = 20;

export async function startWorkers(context: AppContext): Promise<void> {
  for (const job of jobs) {
    await context.jobQueue.work<object>(
      job.name,
      {batchSize: job.cron ? 1 : BATCH_SIZE},
      batch => Promise.all(batch.map(entry => runJob(context, job, entry))),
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

/** Fails one entry by itself, since a rejection would retry its whole batch. */
async function runJob(
  context: AppContext,
  job: Job,
  entry: PgBoss.Job<object>,
): Promise<void> {
  try {
    await job.handler(context, entry.data);
  } catch (error) {
    context.logger.error({error, job: job.name}, 'Job failed');
    await context.jobQueue.fail(job.name, entry.id);
  }
}
