import {DealersScreen} from '../../screens/dealers/DealersScreen';
import type {StackRoute} from '../routeTypes';

export const dealerRoutes: StackRoute[] = [
  {name: 'Dealers', getComponent: () => DealersScreen, path: 'dealers'},
];
