import type {StackRoute} from '../routeTypes';

export const shortlistRoutes: StackRoute[] = [];
