export function createFakeNetworkStatus(isInitiallyConnected = true) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;

  return {
    subscribe: (listener: (isConnected: boolean) => void) => {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Changes only what is reported; HTTP requests are not affected. */
    setConnected: (value: boolean) => {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
