import type {StackRoute} from '../routeTypes';

export const bookingRoutes: StackRoute[] = [];
