import type {feedback as english} from '../en/feedback';
import type {Translation} from '../Translation';

export const feedback: Translation<typeof english> = {};
