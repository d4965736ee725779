import type {Route} from '../http/defineRoute.js';
import {getQuote} from './getQuote.js';

export const quoteRoutes: Route[] = [getQuote];
