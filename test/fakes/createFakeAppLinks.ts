import type {AppLinks} from '../../src/device/AppLinks';

export function createFakeAppLinks(initialUrl: string | null = null) {
  const openedUrls: string[] = [];
  const unhandledSchemes = new Set<string>();
  const listeners = new Set<(url: string) => void>();

  const appLinks: AppLinks = {
    openUrl: async url => {
      if (unhandledSchemes.has(url.slice(0, url.indexOf(':')))) {
        return false;
      }
      openedUrls.push(url);
      return true;
    },
    getInitialUrl: async () => initialUrl,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...appLinks,
    openedUrls,
    /** Simulates a device with no app for `scheme`, such as `tel` on a tablet. */
    removeSchemeHandler: (scheme: string) => {
      unhandledSchemes.add(scheme);
    },
    emitUrl: (url: string) => listeners.forEach(listener => listener(url)),
  };
}
