import type {dealers as english} from '../en/dealers';
import type {Translation} from '../Translation';

export const dealers: Translation<typeof english> = {};
