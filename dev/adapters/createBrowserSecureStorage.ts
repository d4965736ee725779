import type {SecureStorage} from '../../src/device/SecureStorage';

/** Not secure: the preview holds only test accounts' tokens. */
export function createBrowserSecureStorage(): SecureStorage {
  return {
    getSecret: async name => localStorage.getItem(`secret:${name}`),
    setSecret: async (name, value) =>
      localStorage.setItem(`secret:${name}`, value),
    removeSecret: async name => localStorage.removeItem(`secret:${name}`),
  };
}
