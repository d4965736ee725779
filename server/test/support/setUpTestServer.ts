import supertest from 'supertest';
import {afterAll, beforeEach, inject} from 'vitest';
import {createScratchStorage} from '../../dev/createScratchStorage.js';
import {createApp} from '../../src/app.js';
import {createContext} from '../../src/createContext.js';
import {createLogger} from '../../src/createLogger.js';
import {openDatabase} from '../../src/db/database.js';
import {jobs} from '../../src/jobs/jobs.js';
import {openMediaStore} from '../../src/media/openMediaStore.js';
import {DEFAULT_SMS_SETTINGS} from '../../src/sms/smsSettings.js';
import {startServer} from '../../src/startServer.js';
import {createFakeClock} from './createFakeClock.js';
import {createFakeSmsSender} from './createFakeSmsSender.js';
import {createDataRestorer} from './createDataRestorer.js';

export const OTP_CODE = '481516';

export type TestServer = Awaited<ReturnType<typeof setUpTestServer>>;

/**
 * Starts the app for one test file, on its own database. Each test begins with only
 * the reference data. One proxy hop is trusted, so `X-Forwarded-For` sets the address.
 */
export async function setUpTestServer() {
  const templateUrl = inject('templateDatabaseUrl');
  const storage = await createScratchStorage(templateUrl, templateUrl);
  const logLines: string[] = [];
  const logger = createLogger('info', {write: line => logLines.push(line)});
  const db = openDatabase(storage.databaseUrl, logger);
  const clock = createFakeClock();
  const smsSender = createFakeSmsSender();
  const context = await createContext({
    settings: {
      publicUrl: 'https://pahiya.test',
      authSecret: 'a'.repeat(32),
      trustProxyHops: 1,
      sms: DEFAULT_SMS_SETTINGS,
    },
    db,
    clock,
    logger,
    mediaStore: await openMediaStore(storage.mediaStoreUrl),
    smsSender,
    generateOtpCode: () => OTP_CODE,
  });
  const server = await startServer(context, createApp(context), {
    host: '127.0.0.1',
    port: 0,
  });
  const url = `http://127.0.0.1:${server.port}`;
  const restoreData = await createDataRestorer(db);

  beforeEach(async () => {
    await restoreData();
    context.responseCache.clear();
    clock.setTime(new Date());
    smsSender.sentMessages.length = 0;
    smsSender.isFailing = false;
    logLines.length = 0;
  });

  afterAll(async () => {
    await server.stop();
    await storage.remove();
  });

  /** Runs every queued job, delayed ones included. A job that rejects stays queued. */
  async function runQueuedJobs() {
    const queued = await db.$client.query(
      'SELECT id, name, data FROM pgboss.job ORDER BY created_on',
    );
    for (const {id, name, data} of queued.rows) {
      await jobs.find(job => job.name === name)?.handler(context, data);
      await db.$client.query('DELETE FROM pgboss.job WHERE id = $1', [id]);
    }
  }

  return {
    url,
    context,
    db,
    clock,
    smsSender,
    logLines,
    runQueuedJobs,
    guest: supertest.agent(url),
  };
}
