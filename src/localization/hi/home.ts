import type {home as english} from '../en/home';
import type {Translation} from '../Translation';

export const home: Translation<typeof english> = {};
