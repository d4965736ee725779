import type {NetworkStatus} from '../../src/device/NetworkStatus';

export function createBrowserNetworkStatus(): NetworkStatus {
  return {
    subscribe: listener => {
      const controller = new AbortController();
      const {signal} = controller;
      window.addEventListener('online', () => listener(true), {signal});
      window.addEventListener('offline', () => listener(false), {signal});
      listener(navigator.onLine);
      return () => controller.abort();
    },
  };
}
