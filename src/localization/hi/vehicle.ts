import type {vehicle as english} from '../en/vehicle';
import type {Translation} from '../Translation';

export const vehicle: Translation<typeof english> = {};
