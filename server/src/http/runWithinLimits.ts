import type {AppContext} from '../context.js';
import type {RateLimit} from './rateLimit.js';

/**
 * Counts `action` against every limit, or against none if a limit refuses it or it
 * fails. Call it outside a transaction.
 */
export async function runWithinLimits<Result>(
  context: AppContext,
  uses: Array<{limit: RateLimit; key: string}>,
  action: () => Promise<Result>,
): Promise<Result> {
  const countedUses: typeof uses = [];
  try {
    for (const use of uses) {
      // Recorded first, because a limit also counts the use that it refuses.
      countedUses.push(use);
      await use.limit.consume(context, use.key);
    }
    return await action();
  } catch (error) {
    for (const {limit, key} of countedUses) {
      await limit.refund(context, key);
    }
    throw error;
  }
}
