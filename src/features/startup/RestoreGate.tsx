import {useEffect, useState, type ReactNode} from 'react';
import {useIsRestored} from '../../hooks/useIsRestored';

const RESTORE_TIMEOUT_MS = 2_000;

interface RestoreGateProps {
  children: ReactNode;
}

/** Waits for the state that the first paint needs, but not for slow or failing storage. */
export function RestoreGate({children}: RestoreGateProps) {
  const restoredFlags = [
    useIsRestored('preferences'),
    useIsRestored('session'),
    useIsRestored('responseCache'),
  ];
  const isRestored = restoredFlags.every(Boolean);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (isRestored) {
      return;
    }
    const timer = setTimeout(() => setHasTimedOut(true), RESTORE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRestored]);

  return isRestored || hasTimedOut ? children : null;
}
