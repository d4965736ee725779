import {EmiScreen} from '../../screens/emi/EmiScreen';
import type {StackRoute} from '../routeTypes';

export const emiRoutes: StackRoute[] = [
  {
    name: 'Emi',
    getComponent: () => EmiScreen,
    path: 'emi',
    parse: {price: Number, isOnRoadPrice: text => text === 'true'},
  },
];
