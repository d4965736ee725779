import type {news as english} from '../en/news';
import type {Translation} from '../Translation';

export const news: Translation<typeof english> = {
  kinds: {news: 'ख़बर', review: 'रिव्यू', launch: 'लॉन्च'},
  byline: '{{time}} · {{minutes}} मिनट में पढ़ें',
};
