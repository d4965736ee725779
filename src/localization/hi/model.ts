import type {model as english} from '../en/model';
import type {Translation} from '../Translation';

export const model: Translation<typeof english> = {};
