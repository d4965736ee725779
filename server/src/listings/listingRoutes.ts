import {createListing} from './createListing.js';
import {deleteListing} from './deleteListing.js';
import {getListing} from './getListing.js';
import {listListings} from './listListings.js';
import {listListingStatuses} from './listListingStatuses.js';
import {listOwnListings} from './listOwnListings.js';
import {markListingSold} from './markListingSold.js';
import {renewListing} from './renewListing.js';
import {updateListing} from './updateListing.js';

/** `/listings/statuses` must precede `/listings/{id}`. */
export const listingRoutes = [
  listListings,
  listListingStatuses,
  getListing,
  listOwnListings,
  createListing,
  updateListing,
  deleteListing,
  markListingSold,
  renewListing,
];
