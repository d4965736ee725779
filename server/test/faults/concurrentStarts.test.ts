import {readdir} from 'node:fs/promises';
import {expect, inject, onTestFinished, test} from 'vitest';
import {createScratchStorage} from '../../dev/createScratchStorage.js';
import {connectToDatabase} from '../../src/db/connectToDatabase.js';
import {migrateDatabase} from '../../src/db/migrateDatabase.js';

test('concurrent starts on an empty database apply each migration once', async () => {
  const {databaseUrl, remove} = await createScratchStorage(
    inject('templateDatabaseUrl'),
  );
  onTestFinished(remove);
  const fileNames = await readdir(new URL('../../drizzle', import.meta.url));

  await Promise.all(
    Array.from({length: 3}, () => migrateDatabase(databaseUrl)),
  );

  const client = await connectToDatabase(databaseUrl);
  const {rowCount} = await client
    .query('SELECT FROM drizzle.__drizzle_migrations')
    .finally(() => client.end());
  expect(rowCount).toBe(fileNames.filter(name => name.endsWith('.sql')).length);
});
