import type {priceEstimate as english} from '../en/priceEstimate';
import type {Translation} from '../Translation';

export const priceEstimate: Translation<typeof english> = {};
