import {ListingDetailScreen} from '../../screens/listings/ListingDetailScreen';
import {ListingGalleryScreen} from '../../screens/listings/ListingGalleryScreen';
import {UsedListingsScreen} from '../../screens/listings/UsedListingsScreen';
import type {StackRoute} from '../routeTypes';
import {HORIZONTAL_GESTURE_OPTIONS} from './horizontalGestureOptions';

export const listingRoutes: StackRoute[] = [
  {
    name: 'ListingDetail',
    getComponent: () => ListingDetailScreen,
    path: 'l/:listingId',
  },
  {
    name: 'ListingGallery',
    getComponent: () => ListingGalleryScreen,
    path: 'l/:listingId/photos',
    parse: {photoIndex: Number},
    options: {...HORIZONTAL_GESTURE_OPTIONS, animation: 'fade'},
  },
  {
    name: 'UsedListings',
    getComponent: () => UsedListingsScreen,
    path: 'used/:vehicleType/:brandId/:modelId',
  },
];
