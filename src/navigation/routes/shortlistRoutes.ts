import {ShortlistScreen} from '../../screens/shortlist/ShortlistScreen';
import type {StackRoute} from '../routeTypes';

export const shortlistRoutes: StackRoute[] = [
  {name: 'Shortlist', getComponent: () => ShortlistScreen, path: 'shortlist'},
];
