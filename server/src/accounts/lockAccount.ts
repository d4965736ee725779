import {eq} from 'drizzle-orm';
import type {QueryExecutor} from '../db/database.js';
import {users} from '../db/schema/accounts.js';
import {ApiError} from '../http/ApiError.js';

/**
 * Waits for a deletion of `userId` that is in progress, and throws a 401 if the account
 * is gone. A transaction that locks the user's uploads calls this first: the deletion
 * locks the user before the uploads, and the opposite order would deadlock.
 */
export async function lockAccount(
  executor: QueryExecutor,
  userId: string,
): Promise<void> {
  const [user] = await executor
    .select({id: users.id})
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  if (!user) {
    throw new ApiError('UNAUTHENTICATED', 'The account has been deleted');
  }
}
