import {useRef, useState} from 'react';

interface PendingAction {
  isPending: boolean;
  runAction: () => void;
}

/** Ignores further calls while a promise returned by `action` is pending. */
export function usePendingAction(action: () => unknown): PendingAction {
  const [isPending, setIsPending] = useState(false);
  // Two presses can arrive before React commits the state.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = action();
    if (result instanceof Promise) {
      updatePending(true);
      result.finally(() => updatePending(false));
    }
  }

  return {isPending, runAction};
}
