import {streamEvents} from './streamEvents.js';

export const eventRoutes = [streamEvents];
