import type {KeyValueStorage} from '../../src/device/KeyValueStorage';

export function createBrowserKeyValueStorage(): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  };
}
