import type pg from 'pg';
import PgBoss from 'pg-boss';
import {jobs} from './jobs.js';

/** Creates or upgrades pg-boss's schema, and a queue for each job. */
export async function installJobQueues(client: pg.Client): Promise<void> {
  const jobQueue = new PgBoss({
    db: {executeSql: (text, values) => client.query(text, values)},
    supervise: false,
    schedule: false,
  });
  await jobQueue.start();
  for (const {name} of jobs) {
    await jobQueue.createQueue(name);
  }
  await jobQueue.stop({graceful: false});
}
