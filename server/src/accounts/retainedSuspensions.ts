import {and, eq, gt} from 'drizzle-orm';
import {addDays} from '../calendar.js';
import type {AppContext} from '../context.js';
import {createKeyedHash} from '../createKeyedHash.js';
import type {Transaction} from '../db/database.js';
import {retainedSuspensions, users} from '../db/schema/accounts.js';
import type {UserRow} from './accountSchemas.js';

/** Limited because carriers reassign numbers. The default privacy texts state it. */
const RETENTION_DAY_COUNT = 180;

/** Stores the suspension of an account that is being deleted, without its number. */
export async function retainSuspension(
  context: AppContext,
  tx: Transaction,
  {phone, suspendedAt}: UserRow,
): Promise<void> {
  if (!suspendedAt) {
    return;
  }
  const expiresAt = addDays(context.clock.now(), RETENTION_DAY_COUNT);
  await tx
    .insert(retainedSuspensions)
    .values({phoneHash: hashPhone(context, phone), suspendedAt, expiresAt})
    .onConflictDoUpdate({
      target: retainedSuspensions.phoneHash,
      set: {suspendedAt, expiresAt},
    });
}

/** Moves a retained suspension to `user`, where an editor can end it as usual. */
export async function restoreSuspension(
  context: AppContext,
  tx: Transaction,
  user: UserRow,
): Promise<void> {
  const [suspension] = await tx
    .delete(retainedSuspensions)
    .where(
      and(
        eq(retainedSuspensions.phoneHash, hashPhone(context, user.phone)),
        gt(retainedSuspensions.expiresAt, context.clock.now()),
      ),
    )
    .returning();
  // An editor cannot be suspended, so adding the number to the staff ends it.
  if (suspension && user.role !== 'editor') {
    await tx
      .update(users)
      .set({suspendedAt: suspension.suspendedAt})
      .where(eq(users.id, user.id));
  }
}

function hashPhone(context: AppContext, phone: string): string {
  return createKeyedHash(context, 'suspended-phone', phone);
}
