import type {StackRoute} from '../routeTypes';

export const dealerRoutes: StackRoute[] = [];
