import type {StackRoute} from '../routeTypes';

export const listingRoutes: StackRoute[] = [];
