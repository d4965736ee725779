import {EditListingScreen} from '../../screens/sell/EditListingScreen';
import {MyListingsScreen} from '../../screens/sell/MyListingsScreen';
import type {StackRoute} from '../routeTypes';

export const sellRoutes: StackRoute[] = [
  {
    name: 'MyListings',
    getComponent: () => MyListingsScreen,
    path: 'my-listings',
  },
  {
    name: 'EditListing',
    getComponent: () => EditListingScreen,
    path: 'my-listings/:listingId/edit',
  },
];
