import {sql} from 'drizzle-orm';
import {getIndiaDate} from '../calendar.js';
import type {AppContext} from '../context.js';
import {createKeyedHash} from '../createKeyedHash.js';
import {models, modelViews} from '../db/schema/catalogue.js';
import {memoizeByContext} from '../memoizeByContext.js';

const FLUSH_INTERVAL_MS = 1_000;

interface ModelView {
  modelId: string;
  viewerKey: string;
}

/** Collects views and writes them once a second, so that no read waits for a write. */
export const getModelViewRecorder = memoizeByContext(context => {
  const pendingViews = new Map<string, ModelView>();

  async function flushViews(): Promise<void> {
    const views = [...pendingViews.values()];
    pendingViews.clear();
    if (views.length > 0) {
      await insertViews(context, views).catch((error: unknown) =>
        context.logger.warn({error}, 'Model views were not recorded'),
      );
    }
  }

  const timer = setInterval(flushViews, FLUSH_INTERVAL_MS).unref();
  context.shutdownTasks.push(() => {
    clearInterval(timer);
    return flushViews();
  });

  return {
    flushViews,
    recordView(modelId: string, viewerKey: string): void {
      pendingViews.set(modelId + viewerKey, {modelId, viewerKey});
    },
  };
});

async function insertViews(
  context: AppContext,
  views: ModelView[],
): Promise<void> {
  const modelIds = views.map(view => view.modelId);
  const viewerHashes = views.map(view =>
    createKeyedHash(context, 'viewer', view.viewerKey),
  );
  // The join drops views of a model that was deleted since it was read.
  await context.db.execute(sql`
    INSERT INTO ${modelViews} (model_id, viewer_hash, last_viewed_on)
    SELECT model_id, viewer_hash, ${getIndiaDate(context.clock.now())}::date
    FROM unnest(${sql.param(modelIds)}::uuid[], ${sql.param(viewerHashes)}::text[]) AS pending (model_id, viewer_hash)
    JOIN ${models} ON ${models.id} = model_id
    ORDER BY model_id, viewer_hash
    ON CONFLICT (model_id, viewer_hash) DO UPDATE SET last_viewed_on = excluded.last_viewed_on
    WHERE ${modelViews.lastViewedOn} < excluded.last_viewed_on`);
}
