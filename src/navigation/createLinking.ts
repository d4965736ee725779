import type {LinkingOptions} from '@react-navigation/native';
import type {AppLinks} from '../device/AppLinks';
import type {RootParamList} from './routeTypes';
import {stackRoutes} from './stackRoutes';
import {tabRoutes} from './tabRoutes';

export function createLinking(
  appLinks: AppLinks,
): LinkingOptions<RootParamList> {
  return {
    prefixes: ['pahiya://'],
    getInitialURL: () => appLinks.getInitialUrl(),
    subscribe: listener => appLinks.subscribe(listener),
    config: {
      // Back from a linked screen leads to Home, not out of the app.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: Object.fromEntries(
            tabRoutes.map(({name, path}) => [name, path]),
          ),
        },
        ...Object.fromEntries(
          stackRoutes.map(({name, path, parse}) => [name, {path, parse}]),
        ),
      },
    },
  };
}
