import type {Route} from '../http/defineRoute.js';
import {createBookingActionRoute} from './createBookingActionRoute.js';
import {getDealerProfile} from './getDealerProfile.js';
import {listDealerBookings} from './listDealerBookings.js';

export const dealerPortalRoutes: Route[] = [
  getDealerProfile,
  listDealerBookings,
  createBookingActionRoute('confirm'),
  createBookingActionRoute('cancel'),
  createBookingActionRoute('complete'),
];
