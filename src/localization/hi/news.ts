import type {news as english} from '../en/news';
import type {Translation} from '../Translation';

export const news: Translation<typeof english> = {
  tabs: {news: 'खबरें', review: 'रिव्यू', launch: 'लॉन्च'},
  kinds: {news: 'खबर', review: 'रिव्यू', launch: 'लॉन्च'},
  byline: '{{time}} · {{minutes}} मिनट में पढ़ें',
  articleTitle: 'लेख',
  relatedModels: 'इस लेख की गाड़ियाँ',
  browse: 'खबरें देखें',
  share: 'लेख शेयर करें',
  linkFailed: 'यह लिंक नहीं खुल पाया।',
  listErrorTitle: 'लेख लोड नहीं हो पाए',
  articleErrorTitle: 'यह लेख लोड नहीं हो पाया',
  displayFailed: 'पेज दिख नहीं पाया। फिर कोशिश करें।',
  empty: {
    title: 'अभी कोई लेख नहीं',
    message: 'नए लेख आते ही यहाँ दिखेंगे।',
    action: 'रीफ़्रेश करें',
  },
  notFound: {
    title: 'लेख नहीं मिला',
    message: 'हो सकता है इसे हटा दिया गया हो, या लिंक गलत हो।',
  },
  save: {
    add: 'ऑफ़लाइन पढ़ने के लिए सेव करें',
    remove: 'ऑफ़लाइन लाइब्रेरी से हटाएँ',
    pending: 'सेव हो रहा है',
    saved: 'ऑफ़लाइन लाइब्रेरी में सेव हो गया',
    removed: 'ऑफ़लाइन लाइब्रेरी से हटा दिया',
    offline: 'यह लेख सेव करने के लिए इंटरनेट चालू करें।',
    failed: 'सेव नहीं हो पाया। इंटरनेट और फ़ोन की स्टोरेज देख लें।',
  },
};
