import {DataCreditsScreen} from '../../screens/more/DataCreditsScreen';
import type {StackRoute} from '../routeTypes';

export const moreRoutes: StackRoute[] = [
  {
    name: 'DataCredits',
    getComponent: () => DataCreditsScreen,
    path: 'data-credits',
  },
];
