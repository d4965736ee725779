import type {shortlist as english} from '../en/shortlist';
import type {Translation} from '../Translation';

export const shortlist: Translation<typeof english> = {};
