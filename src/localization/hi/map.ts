import type {map as english} from '../en/map';
import type {Translation} from '../Translation';

export const map: Translation<typeof english> = {};
