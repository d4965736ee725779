import type {enquiries as english} from '../en/enquiries';
import type {Translation} from '../Translation';

export const enquiries: Translation<typeof english> = {};
