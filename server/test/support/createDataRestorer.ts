import {randomBytes} from 'node:crypto';
import type {Database} from '../../src/db/database.js';

/** Returns a function that resets every table to its present rows. */
export async function createDataRestorer(db: Database) {
  const {rows} = await db.$client.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'cities'",
  );
  const tableNames: string[] = rows.map(row => row.tablename);
  const schema = `snapshot_${randomBytes(4).toString('hex')}`;
  await db.$client.query(
    `CREATE SCHEMA ${schema}; ${tableNames.map(name => `CREATE TABLE ${schema}.${name} AS TABLE ${name};`).join('')}`,
  );
  // One statement each, so that foreign keys are checked only after the last table.
  const deletions = tableNames.map(
    name => `delete_${name} AS (DELETE FROM ${name})`,
  );
  const insertions = tableNames.map(
    name =>
      `insert_${name} AS (INSERT INTO ${name} OVERRIDING SYSTEM VALUE TABLE ${schema}.${name})`,
  );
  return async () => {
    await db.$client.query(
      `WITH ${deletions.join(',')} DELETE FROM pgboss.job; WITH ${insertions.join(',')} SELECT`,
    );
  };
}
