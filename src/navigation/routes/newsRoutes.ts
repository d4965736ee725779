import type {StackRoute} from '../routeTypes';

export const newsRoutes: StackRoute[] = [];
