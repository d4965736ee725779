import type {Route} from '../http/defineRoute.js';
import {getSettings} from './getSettings.js';

export const appSettingsRoutes: Route[] = [getSettings];
