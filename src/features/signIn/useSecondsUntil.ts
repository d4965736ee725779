import {useEffect, useState} from 'react';

/** Counts down from the clock, so it stays right after the app was in the background. */
export function useSecondsUntil(endTime: number): number {
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((endTime - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setTickCount(count => count + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
