import pretty from 'pino-pretty';
import type {AppContext} from '../src/context.js';
import {createContext} from '../src/createContext.js';
import {createLogger} from '../src/createLogger.js';
import {openDatabase} from '../src/db/database.js';
import {migrateDatabase} from '../src/db/migrateDatabase.js';
import {openMediaStore} from '../src/media/openMediaStore.js';
import {DEFAULT_SMS_SETTINGS} from '../src/sms/smsSettings.js';
import {createDatabaseIfAbsent} from './databaseAdmin.js';
import {TEST_OTP_CODE} from './testLogins.js';

/** The real context, except that SMS is printed and every sign-in code is the same. */
export async function createDevContext(options: {
  databaseUrl: string;
  mediaStoreUrl: string;
  logLevel: string;
}): Promise<AppContext> {
  await createDatabaseIfAbsent(options.databaseUrl);
  await migrateDatabase(options.databaseUrl);
  const logger = createLogger(options.logLevel, pretty({sync: true}));
  return createContext({
    settings: {
      publicUrl: 'http://127.0.0.1',
      authSecret: 'development-secret-that-protects-nothing',
      trustProxyHops: 0,
      sms: DEFAULT_SMS_SETTINGS,
    },
    db: openDatabase(options.databaseUrl, logger),
    clock: {now: () => new Date()},
    logger,
    mediaStore: await openMediaStore(options.mediaStoreUrl),
    smsSender: {
      sendSms: async ({phone, text}) => console.log(`SMS to ${phone}: ${text}`),
    },
    generateOtpCode: () => TEST_OTP_CODE,
  });
}
