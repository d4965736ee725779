import {parseArgs} from 'node:util';
import cors from 'cors';
import express from 'express';
import {createApp} from '../src/app.js';
import {runCommand} from '../src/cli/runCommand.js';
import {waitForStopSignal} from '../src/cli/waitForStopSignal.js';
import {brands} from '../src/db/schema/catalogue.js';
import {startWorkers} from '../src/jobs/startWorkers.js';
import {startServer} from '../src/startServer.js';
import {createConsoleBuilder} from './createConsoleBuilder.js';
import {createDevContext} from './createDevContext.js';
import {createScratchStorage} from './createScratchStorage.js';
import {createTestUsers} from './createTestUsers.js';
import {readDevEnvironment} from './devEnvironment.js';
import {grantTestRoles} from './grantTestRoles.js';
import {loadSampleData} from './sample-data/loadSampleData.js';
import {TEST_OTP_CODE, testLogins} from './testLogins.js';

const HOST = '127.0.0.1';

runCommand(async () => {
  const {values: flags} = parseArgs({
    options: {
      scratch: {type: 'boolean'},
      empty: {type: 'boolean'},
      // A database on the server of DATABASE_URL, such as that of another process.
      database: {type: 'string'},
    },
  });
  const environment = readDevEnvironment();
  const scratch = flags.scratch
    ? await createScratchStorage(environment.DATABASE_URL)
    : undefined;
  const databaseUrl = new URL(scratch?.databaseUrl ?? environment.DATABASE_URL);
  databaseUrl.pathname = flags.database ?? databaseUrl.pathname;
  const context = await createDevContext({
    databaseUrl: databaseUrl.href,
    mediaStoreUrl: scratch?.mediaStoreUrl ?? environment.MEDIA_STORE_URL,
    logLevel: environment.LOG_LEVEL,
  });
  await createTestUsers(context.db);
  if (!flags.empty && (await context.db.$count(brands)) === 0) {
    await loadSampleData(context);
  }
  await grantTestRoles(context.db);

  // The browser preview runs on another origin; phones need no CORS.
  const app = express()
    .use('/console', createConsoleBuilder())
    .use(
      cors({exposedHeaders: ['Retry-After', 'ETag'], maxAge: 3600}),
      createApp(context),
    );
  const server = await startServer(context, app, {
    host: HOST,
    port: environment.PORT,
  });
  // With PORT=0, the address is known only once the server listens.
  context.settings.publicUrl = `http://${HOST}:${server.port}`;
  await startWorkers(context);

  console.log(`Test logins, all with code ${TEST_OTP_CODE}:`);
  for (const [role, {phone}] of Object.entries(testLogins)) {
    console.log(`  ${role.padEnd(6)} ${phone}`);
  }
  console.log(
    `Server ready at ${context.settings.publicUrl} (database ${databaseUrl.pathname.slice(1)})`,
  );

  await waitForStopSignal();
  await server.stop();
  await scratch?.remove();
});
