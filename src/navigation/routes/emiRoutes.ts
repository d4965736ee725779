import {EmiScreen} from '../../screens/emi/EmiScreen';
import type {StackRoute} from '../routeTypes';
import {HORIZONTAL_GESTURE_OPTIONS} from './horizontalGestureOptions';

export const emiRoutes: StackRoute[] = [
  {
    name: 'Emi',
    getComponent: () => EmiScreen,
    path: 'emi',
    parse: {price: Number, isOnRoadPrice: text => text === 'true'},
    options: HORIZONTAL_GESTURE_OPTIONS,
  },
];
