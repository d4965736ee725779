import PgBoss from 'pg-boss';
import type {Dependencies} from '../context.js';

export async function openJobQueue({
  db,
  logger,
}: Dependencies): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    db: {executeSql: (text, values) => db.$client.query(text, values)},
    migrate: false,
    maintenanceIntervalSeconds: 30,
  });
  jobQueue.on('error', error => logger.error({error}, 'Job queue failed'));
  return jobQueue.start();
}
