import {Linking} from 'react-native';
import type {AppLinks} from '../AppLinks';

export function createNativeAppLinks(): AppLinks {
  return {
    openUrl: url =>
      Linking.openURL(url).then(
        () => true,
        () => false,
      ),
    getInitialUrl: async () => {
      const url = await Linking.getInitialURL();
      return url ? convertToAppScheme(url) : null;
    },
    subscribe: listener => {
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(convertToAppScheme(url)),
      );
      return () => subscription.remove();
    },
  };
}

/** The link host is a native build setting, so navigation does not know it. */
function convertToAppScheme(url: string): string {
  return url.replace(/^https:\/\/[^/]+\//, 'pahiya://');
}
