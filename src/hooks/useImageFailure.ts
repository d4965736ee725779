import {useEffect, useState} from 'react';
import {useIsOffline} from './useIsOffline';

/** Tracks whether `uri` failed to load. A reconnect resets it, so the image loads again. */
export function useImageFailure(uri: string | null | undefined): {
  hasFailed: boolean;
  handleError: () => void;
  clearFailure: () => void;
} {
  const isOffline = useIsOffline();
  // Stores the URI, not a flag, because lists recycle their components.
  const [failedUri, setFailedUri] = useState<typeof uri>();

  useEffect(() => {
    if (!isOffline) {
      setFailedUri(undefined);
    }
  }, [isOffline]);

  return {
    hasFailed: Boolean(uri) && uri === failedUri,
    handleError: () => setFailedUri(uri),
    clearFailure: () => setFailedUri(undefined),
  };
}
