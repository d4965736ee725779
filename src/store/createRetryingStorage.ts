import type {KeyValueStorage} from '../device/KeyValueStorage';

const FIRST_RETRY_DELAY_MS = 100;
const MAX_RETRY_DELAY_MS = 5_000;

/**
 * Retries a failed read until it succeeds. redux-persist writes nothing for a key
 * while its read is pending, but after a failed read it writes the initial state.
 */
export function createRetryingStorage(
  storage: KeyValueStorage,
): KeyValueStorage {
  async function getItem(
    key: string,
    retryDelayMs = FIRST_RETRY_DELAY_MS,
  ): Promise<string | null> {
    try {
      return await storage.getItem(key);
    } catch {
      await new Promise<void>(resolve => setTimeout(resolve, retryDelayMs));
      return getItem(key, Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS));
    }
  }
  return {
    getItem,
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}
