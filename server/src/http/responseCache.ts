import {LRUCache} from 'lru-cache';
import {JsonPayload} from './JsonPayload.js';

const TTL_MS = 1_000;
const MAX_ENTRY_COUNT = 500;

/** Shares a public response among all callers for one second. */
export interface ResponseCache {
  getOrLoad<Value>(
    key: string,
    loadValue: () => Promise<Value>,
  ): Promise<JsonPayload<Value>>;
  /** For data that many different responses are built from. */
  getOrLoadData<Data>(
    key: string,
    loadData: () => Promise<Data>,
  ): Promise<Data>;
  clear(): void;
}

export function createResponseCache(): ResponseCache {
  // Holding promises lets concurrent callers share one load.
  const entries = new LRUCache<string, Promise<unknown>>({
    max: MAX_ENTRY_COUNT,
    ttl: TTL_MS,
  });

  function getOrLoadData<Data>(
    key: string,
    loadData: () => Promise<Data>,
  ): Promise<Data> {
    let entry = entries.get(key);
    if (!entry) {
      entry = loadData();
      entries.set(key, entry);
      entry.catch(() => entries.delete(key));
    }
    return entry as Promise<Data>;
  }

  return {
    getOrLoad: (key, loadValue) =>
      getOrLoadData(key, async () => new JsonPayload(await loadValue())),
    getOrLoadData,
    clear: () => entries.clear(),
  };
}
