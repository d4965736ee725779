import type {compare as english} from '../en/compare';
import type {Translation} from '../Translation';

export const compare: Translation<typeof english> = {};
