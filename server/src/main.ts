import {randomInt} from 'node:crypto';
import {createApp} from './app.js';
import {runCommand} from './cli/runCommand.js';
import {waitForStopSignal} from './cli/waitForStopSignal.js';
import {environmentSchema, readEnvironment} from './config.js';
import {createContext} from './createContext.js';
import {createLogger} from './createLogger.js';
import {openDatabase} from './db/database.js';
import {migrateDatabase} from './db/migrateDatabase.js';
import {startWorkers} from './jobs/startWorkers.js';
import {openMediaStore} from './media/openMediaStore.js';
import {createGatewaySmsSender} from './sms/createGatewaySmsSender.js';
import {startServer} from './startServer.js';

runCommand(async () => {
  const environment = readEnvironment(environmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);
  await migrateDatabase(environment.DATABASE_URL);
  const context = await createContext({
    settings: {
      publicUrl: environment.PUBLIC_URL,
      authSecret: environment.AUTH_SECRET,
      trustProxyHops: environment.TRUST_PROXY_HOPS,
      androidCertFingerprint: environment.ANDROID_CERT_FINGERPRINT,
      appleTeamId: environment.APPLE_TEAM_ID,
      sms: {
        signInCodeCaps: {
          perRecipient: environment.SMS_DAILY_CODES_PER_RECIPIENT,
          perServer: environment.SMS_DAILY_CODES_PER_SERVER,
        },
        notificationCaps: {
          perRecipient: environment.SMS_DAILY_NOTIFICATIONS_PER_RECIPIENT,
          perServer: environment.SMS_DAILY_NOTIFICATIONS_PER_SERVER,
        },
        templateIds: environment.SMS_TEMPLATE_IDS,
      },
    },
    db: openDatabase(
      environment.DATABASE_URL,
      logger,
      environment.DATABASE_POOL_SIZE,
    ),
    clock: {now: () => new Date()},
    logger,
    mediaStore: await openMediaStore(environment.MEDIA_STORE_URL),
    smsSender: createGatewaySmsSender(environment.SMS_GATEWAY_URL),
    generateOtpCode: () => String(randomInt(1_000_000)).padStart(6, '0'),
  });
  const server = await startServer(context, createApp(context), {
    host: environment.HOST,
    port: environment.PORT,
  });
  await startWorkers(context);
  logger.info({port: server.port}, 'Server started');

  await waitForStopSignal();
  await server.stop();
  logger.info('Server stopped');
});
