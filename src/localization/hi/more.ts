import type {more as english} from '../en/more';
import type {Translation} from '../Translation';

export const more: Translation<typeof english> = {};
