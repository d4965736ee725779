import {getDealer} from './getDealer.js';
import {listDealerPins} from './listDealerPins.js';
import {listDealers} from './listDealers.js';

// `/dealers/pins` must precede `/dealers/{id}`.
export const dealerRoutes = [listDealers, listDealerPins, getDealer];
