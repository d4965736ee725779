import type {StackRoute} from '../routeTypes';

export const emiRoutes: StackRoute[] = [];
