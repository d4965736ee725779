import {sql} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {runTransaction, type Transaction} from '../db/database.js';

/**
 * Runs editors' writes one at a time. There are few of them, and a check of a version,
 * an overlap or the last editor then stays true until the commit.
 */
export function runStaffTransaction<Result>(
  context: AppContext,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.db, async tx => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('staff'))`);
    return work(tx);
  });
}
