import type {gallery as english} from '../en/gallery';
import type {Translation} from '../Translation';

export const gallery: Translation<typeof english> = {};
