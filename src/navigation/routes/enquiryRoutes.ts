import type {StackRoute} from '../routeTypes';

export const enquiryRoutes: StackRoute[] = [];
