import {DealersScreen} from '../../screens/dealers/DealersScreen';
import type {StackRoute} from '../routeTypes';
import {HORIZONTAL_GESTURE_OPTIONS} from './horizontalGestureOptions';

export const dealerRoutes: StackRoute[] = [
  {
    name: 'Dealers',
    getComponent: () => DealersScreen,
    path: 'dealers',
    options: HORIZONTAL_GESTURE_OPTIONS,
  },
];
