import type {StackRoute} from '../routeTypes';

export const sellRoutes: StackRoute[] = [];
