import {useEffect, useEffectEvent, useRef} from 'react';

interface SubscriptionOptions {
  refetchOnMountOrArgChange: boolean;
  refetchOnFocus: boolean;
  refetchOnReconnect: boolean;
  pollingInterval: number;
  skipPollingIfUnfocused: boolean;
}

/** In RTK Query's terms, "focus" is the app's return to the foreground. */
export function createSubscriptionOptions(
  canRefetch: boolean,
  pollingIntervalMs = 0,
): SubscriptionOptions {
  return {
    refetchOnMountOrArgChange: true,
    refetchOnFocus: canRefetch,
    refetchOnReconnect: canRefetch,
    pollingInterval: canRefetch ? pollingIntervalMs : 0,
    skipPollingIfUnfocused: true,
  };
}

/** Calls `onReturn` each time `isScreenFocused` turns true, but not on mount. */
export function useScreenReturn(
  isScreenFocused: boolean,
  onReturn: () => void,
): void {
  const wasFocusedRef = useRef(isScreenFocused);
  const handleReturn = useEffectEvent(onReturn);
  useEffect(() => {
    if (isScreenFocused && !wasFocusedRef.current) {
      handleReturn();
    }
    wasFocusedRef.current = isScreenFocused;
  }, [isScreenFocused]);
}
