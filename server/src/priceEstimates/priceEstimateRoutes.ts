import type {Route} from '../http/defineRoute.js';
import {getPriceEstimate} from './getPriceEstimate.js';

export const priceEstimateRoutes: Route[] = [getPriceEstimate];
