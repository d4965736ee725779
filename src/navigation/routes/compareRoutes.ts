import {CompareScreen} from '../../screens/compare/CompareScreen';
import type {StackRoute} from '../routeTypes';

export const compareRoutes: StackRoute[] = [
  {name: 'Compare', getComponent: () => CompareScreen, path: 'compare'},
];
