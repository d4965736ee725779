import type {TestProject} from 'vitest/node';
import {
  createDatabaseIfAbsent,
  createScratchDatabaseUrl,
  dropDatabase,
} from '../../dev/databaseAdmin.js';
import {readDevEnvironment} from '../../dev/devEnvironment.js';
import {migrateDatabase} from '../../src/db/migrateDatabase.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates once; each test file then works on its own copy. */
export default async function createTemplateDatabase(project: TestProject) {
  const url = createScratchDatabaseUrl(readDevEnvironment().DATABASE_URL);
  await createDatabaseIfAbsent(url);
  await migrateDatabase(url);
  project.provide('templateDatabaseUrl', url);
  return () => dropDatabase(url);
}
