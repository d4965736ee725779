import {getHome} from './getHome.js';

export const discoveryRoutes = [getHome];
