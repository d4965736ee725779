import type PgBoss from 'pg-boss';
import type {Logger} from 'pino';
import type {Database} from './db/database.js';
import type {ResponseCache} from './http/responseCache.js';
import type {MediaStore} from './media/MediaStore.js';
import type {SmsSender} from './sms/SmsSender.js';
import type {SmsSettings} from './sms/smsSettings.js';

export interface Clock {
  now(): Date;
}

export interface ServerSettings {
  publicUrl: string;
  authSecret: string;
  trustProxyHops: number;
  sms: SmsSettings;
  androidCertFingerprint?: string;
  appleTeamId?: string;
}

/** What an entry point supplies: real services, stubs or fakes. */
export interface Dependencies {
  settings: ServerSettings;
  db: Database;
  clock: Clock;
  logger: Logger;
  mediaStore: MediaStore;
  smsSender: SmsSender;
  generateOtpCode(): string;
}

/** The one object through which handlers and jobs reach everything else. */
export interface AppContext extends Dependencies {
  jobQueue: PgBoss;
  responseCache: ResponseCache;
  /** Run when the server stops, while the database is still open. */
  shutdownTasks: Array<() => Promise<void>>;
}
