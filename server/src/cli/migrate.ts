import {environmentSchema, readEnvironment} from '../config.js';
import {migrateDatabase} from '../db/migrateDatabase.js';
import {runCommand} from './runCommand.js';

runCommand(async () => {
  const environment = readEnvironment(
    environmentSchema.pick({DATABASE_URL: true}),
  );
  await migrateDatabase(environment.DATABASE_URL);
  console.log('The database is up to date.');
});
