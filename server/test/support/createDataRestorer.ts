import type {Database} from '../../src/db/database.js';

/** Returns a function that resets every table to its present rows. */
export async function createDataRestorer(db: Database) {
  const {rows} = await db.$client.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'cities'",
  );
  const tableNames: string[] = rows.map(row => row.tablename);
  await db.$client.query(
    `CREATE SCHEMA snapshot; ${tableNames.map(name => `CREATE TABLE snapshot.${name} AS TABLE ${name};`).join('')}`,
  );
  // One statement, so that foreign keys are checked only after every table is empty.
  const deletions = tableNames.map(
    name => `delete_${name} AS (DELETE FROM ${name})`,
  );
  const insertions = tableNames.map(
    name =>
      `INSERT INTO ${name} OVERRIDING SYSTEM VALUE TABLE snapshot.${name};`,
  );
  return async () => {
    await db.$client.query(
      `WITH ${deletions.join(',')} DELETE FROM pgboss.job; ${insertions.join('')}`,
    );
  };
}
