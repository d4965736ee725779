import type {format as english} from '../en/format';
import type {Translation} from '../Translation';

export const format: Translation<typeof english> = {};
