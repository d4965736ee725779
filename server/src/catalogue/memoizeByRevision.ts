import {LRUCache} from 'lru-cache';
import type {AppContext} from '../context.js';
import {memoizeByContext} from '../memoizeByContext.js';

/** Requests on either side of an edit overlap, so two revisions can be in use. */
const MAX_REVISION_COUNT = 2;

/** Viewer counts change without a new revision, so a value is also renewed by age. */
const TTL_MS = 10 * 60_000;

/** Loads a value once for each catalogue revision. Concurrent callers share the load. */
export function memoizeByRevision<Value extends object>(
  loadValue: (context: AppContext) => Promise<Value>,
): (context: AppContext, revision: number) => Promise<Value> {
  const getCache = memoizeByContext(
    context =>
      new LRUCache<number, Value>({
        max: MAX_REVISION_COUNT,
        ttl: TTL_MS,
        allowStale: true,
        ignoreFetchAbort: true,
        fetchMethod: () => loadValue(context),
      }),
  );
  return (context, revision) => getCache(context).forceFetch(revision);
}
