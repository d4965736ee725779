import {getHome} from './getHome.js';
import {searchContent} from './searchContent.js';

export const discoveryRoutes = [getHome, searchContent];
