import {runCommand} from '../src/cli/runCommand.js';
import {brands} from '../src/db/schema/catalogue.js';
import {createDevContext} from './createDevContext.js';
import {createTestUsers} from './createTestUsers.js';
import {readDevEnvironment} from './devEnvironment.js';
import {loadSampleData} from './sample-data/loadSampleData.js';

runCommand(async () => {
  const environment = readDevEnvironment();
  const context = await createDevContext({
    databaseUrl: environment.DATABASE_URL,
    mediaStoreUrl: environment.MEDIA_STORE_URL,
    logLevel: environment.LOG_LEVEL,
  });
  if ((await context.db.$count(brands)) > 0) {
    throw new Error(
      'The database already has a catalogue; sample data needs an empty one',
    );
  }
  await createTestUsers(context.db);
  await loadSampleData(context);
  await context.jobQueue.stop();
  await context.db.$client.end();
});
