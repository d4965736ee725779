import type {reviews as english} from '../en/reviews';
import type {Translation} from '../Translation';

export const reviews: Translation<typeof english> = {};
