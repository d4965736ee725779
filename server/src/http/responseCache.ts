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
  clear(): void;
}

export function createResponseCache(): ResponseCache {
  // Holding promises lets concurrent callers share one load.
  const payloads = new LRUCache<string, Promise<JsonPayload<unknown>>>({
    max: MAX_ENTRY_COUNT,
    ttl: TTL_MS,
  });
  return {
    getOrLoad(key, loadValue) {
      let payload = payloads.get(key);
      if (!payload) {
        payload = loadValue().then(value => new JsonPayload(value));
        payloads.set(key, payload);
        payload.catch(() => payloads.delete(key));
      }
      return payload;
    },
    clear: () => payloads.clear(),
  };
}
