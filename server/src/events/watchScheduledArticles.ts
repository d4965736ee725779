import {setTimeout} from 'node:timers/promises';
import {and, gt, lte} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {articles} from '../db/schema/articles.js';
import type {Change} from './eventSchemas.js';

const POLL_INTERVAL_MS = 1_000;

/** No row changes when a scheduled article becomes due, so no trigger can report it. */
export async function watchScheduledArticles(
  {db, clock, logger}: AppContext,
  signal: AbortSignal,
  onChange: (change: Change) => void,
): Promise<void> {
  let checkedUntil = clock.now();
  while (!signal.aborted) {
    const now = clock.now();
    try {
      const dueArticles = await db
        .select({id: articles.id})
        .from(articles)
        .where(
          and(
            gt(articles.publishedAt, checkedUntil),
            lte(articles.publishedAt, now),
            gt(articles.publishedAt, articles.updatedAt),
          ),
        );
      checkedUntil = now;
      for (const {id} of dueArticles) {
        onChange({type: 'article', id, userIds: [], isPublic: true});
      }
    } catch (error) {
      logger.warn({error}, 'The query for due articles failed');
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
