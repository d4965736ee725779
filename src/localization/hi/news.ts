import type {news as english} from '../en/news';
import type {Translation} from '../Translation';

export const news: Translation<typeof english> = {};
