import type {StackRoute} from '../routeTypes';

export const searchRoutes: StackRoute[] = [];
