import {useEffect, useEffectEvent} from 'react';
import {useServices} from './useServices';

/**
 * Calls `onLink` when a deep link reaches the running app. Sheets and dialogs lie
 * above the navigator, so they must close to reveal the linked screen.
 */
export function useDeepLinkListener(onLink: () => void): void {
  const {appLinks} = useServices().device;
  const handleLink = useEffectEvent(onLink);

  useEffect(() => appLinks.subscribe(() => handleLink()), [appLinks]);
}
