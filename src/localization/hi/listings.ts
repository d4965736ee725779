import type {listings as english} from '../en/listings';
import type {Translation} from '../Translation';

export const listings: Translation<typeof english> = {};
