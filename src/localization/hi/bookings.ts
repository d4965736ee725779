import type {bookings as english} from '../en/bookings';
import type {Translation} from '../Translation';

export const bookings: Translation<typeof english> = {};
