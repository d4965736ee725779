import type {StackRoute} from '../routeTypes';

export const libraryRoutes: StackRoute[] = [];
