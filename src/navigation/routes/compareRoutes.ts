import type {StackRoute} from '../routeTypes';

export const compareRoutes: StackRoute[] = [];
