import {getTableColumns} from 'drizzle-orm';
import {alias, type PgColumn, type PgTable} from 'drizzle-orm/pg-core';
import type {Transaction} from './database.js';

/** Keeps a statement quick to build, and under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 250;

/**
 * Inserts each row, or updates the one with its id. All rows must have the same keys;
 * an update leaves the other columns unchanged.
 */
export async function upsertRows<Table extends PgTable & {id: PgColumn}>(
  tx: Transaction,
  table: Table,
  rows: Array<Table['$inferInsert'] & {id: string}>,
): Promise<void> {
  const [firstRow = {}] = rows;
  const excludedColumns = getTableColumns(alias(table, 'excluded'));
  const set = Object.fromEntries(
    Object.entries(excludedColumns).filter(([key]) => key in firstRow),
  );
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    await tx
      .insert<PgTable>(table)
      .values(rows.slice(start, start + BATCH_SIZE))
      .onConflictDoUpdate({target: table.id, set});
  }
}
