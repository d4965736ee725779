import type {StackRoute} from '../routeTypes';

export const accountRoutes: StackRoute[] = [];
