import {BookTestDriveScreen} from '../../screens/bookings/BookTestDriveScreen';
import {MyBookingsScreen} from '../../screens/bookings/MyBookingsScreen';
import type {StackRoute} from '../routeTypes';

export const bookingRoutes: StackRoute[] = [
  {
    name: 'BookTestDrive',
    getComponent: () => BookTestDriveScreen,
    path: 'book-test-drive',
  },
  {
    name: 'MyBookings',
    getComponent: () => MyBookingsScreen,
    path: 'my-bookings',
  },
];
