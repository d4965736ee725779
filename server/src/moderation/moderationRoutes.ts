import {approveListing} from './approveListing.js';
import {getStaffListing} from './getStaffListing.js';
import {listStaffListings} from './listStaffListings.js';
import {mapListingModel} from './mapListingModel.js';
import {rejectListing} from './rejectListing.js';
import {takeDownListing} from './takeDownListing.js';

export const moderationRoutes = [
  listStaffListings,
  getStaffListing,
  approveListing,
  rejectListing,
  takeDownListing,
  mapListingModel,
];
