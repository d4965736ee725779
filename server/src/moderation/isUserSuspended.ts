import {eq} from 'drizzle-orm';
import type {QueryExecutor} from '../db/database.js';
import {users} from '../db/schema/accounts.js';

export async function isUserSuspended(
  executor: QueryExecutor,
  userId: string,
): Promise<boolean> {
  const [user] = await executor
    .select({suspendedAt: users.suspendedAt})
    .from(users)
    .where(eq(users.id, userId));
  return Boolean(user?.suspendedAt);
}
