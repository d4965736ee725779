import type {AppLinks} from '../../src/device/AppLinks';

/** `?link=pahiya://l/<id>` in the preview's address simulates a deep link. */
export function createBrowserAppLinks(): AppLinks {
  return {
    // Like a tablet, the preview has no dialler and no WhatsApp.
    openUrl: async url => {
      const isWebUrl = /^https?:/.test(url);
      if (isWebUrl) {
        window.open(url, '_blank', 'noopener');
      }
      return isWebUrl;
    },
    getInitialUrl: async () =>
      new URLSearchParams(window.location.search).get('link'),
    subscribe: () => () => {},
  };
}
