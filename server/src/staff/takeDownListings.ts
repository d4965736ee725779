import {and, ne, type SQL} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import type {Transaction} from '../db/database.js';
import {listings} from '../db/schema/listings.js';
import {
  applyModerationAction,
  createRejection,
} from '../moderation/applyModerationAction.js';

/** Rejects each listing that matches `condition` and is not rejected yet. */
export async function takeDownListings(
  context: AppContext,
  tx: Transaction,
  options: {editorId: string; condition: SQL | undefined; reason: string},
): Promise<void> {
  const lockedListings = await tx
    .select()
    .from(listings)
    .where(and(options.condition, ne(listings.status, 'rejected')))
    .orderBy(listings.id)
    .for('no key update');
  for (const listing of lockedListings) {
    await applyModerationAction(context, tx, {
      actorId: options.editorId,
      action: 'takeDown',
      listing,
      newValues: createRejection(options.reason),
    });
  }
}
