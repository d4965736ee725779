import type {quote as english} from '../en/quote';
import type {Translation} from '../Translation';

export const quote: Translation<typeof english> = {};
