import type {StackRoute} from '../routeTypes';

export const moreRoutes: StackRoute[] = [];
