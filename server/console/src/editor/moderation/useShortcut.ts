import {useEffect, useEffectEvent} from 'react';

/** Calls `onPress` when `key` is pressed outside any field or dialog. A held key counts once. */
export function useShortcut(key: string, onPress: () => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    const isTyping =
      event.target instanceof Element &&
      event.target.closest('input, textarea, [role="presentation"]') !== null;
    if (
      event.key.toLowerCase() === key.toLowerCase() &&
      !event.repeat &&
      !hasModifier &&
      !isTyping
    ) {
      // Keeps the letter out of a field that `onPress` focuses.
      event.preventDefault();
      onPress();
    }
  });
  useEffect(() => {
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);
}
