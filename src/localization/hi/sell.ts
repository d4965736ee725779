import type {sell as english} from '../en/sell';
import type {Translation} from '../Translation';

export const sell: Translation<typeof english> = {};
