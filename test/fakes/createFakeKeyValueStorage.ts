import type {KeyValueStorage} from '../../src/device/KeyValueStorage';
import {createFailureSwitch} from './createFailureSwitch';

/** Android stores a larger row, but cannot read it back. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export function createFakeKeyValueStorage(
  initialItems: Record<string, string> = {},
) {
  const items = new Map(Object.entries(initialItems));
  const reads = createFailureSwitch('Storage read failed');
  const writes = createFailureSwitch('Database or disk is full');

  function readItem(key: string) {
    const value = items.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(`Row '${key}' is too big to fit into CursorWindow`);
    }
    return value;
  }

  const storage: KeyValueStorage = {
    getItem: key => reads.runOperation(() => readItem(key)),
    setItem: async (key, value) => {
      await writes.runOperation(() => items.set(key, value));
    },
    removeItem: async key => {
      await writes.runOperation(() => items.delete(key));
    },
  };

  return {
    ...storage,
    items,
    setReadsFailing: reads.setFailing,
    setWritesFailing: writes.setFailing,
    pauseReads: reads.pauseOperations,
  };
}
