import type {StackRoute} from '../routeTypes';

export const reviewRoutes: StackRoute[] = [];
