import type {library as english} from '../en/library';
import type {Translation} from '../Translation';

export const library: Translation<typeof english> = {};
