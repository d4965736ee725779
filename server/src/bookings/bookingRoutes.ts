import type {Route} from '../http/defineRoute.js';
import {cancelBooking} from './cancelBooking.js';
import {createBooking} from './createBooking.js';
import {getBooking} from './getBooking.js';
import {listOwnBookings} from './listOwnBookings.js';
import {lookUpBookings} from './lookUpBookings.js';

export const bookingRoutes: Route[] = [
  createBooking,
  lookUpBookings,
  getBooking,
  cancelBooking,
  listOwnBookings,
];
