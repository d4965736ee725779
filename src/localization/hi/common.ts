import type {common as english} from '../en/common';
import type {Translation} from '../Translation';

export const common: Translation<typeof english> = {
  back: 'वापस',
  cancel: 'रद्द करें',
  discard: 'छोड़ दें',
  keepEditing: 'लिखना जारी रखें',
  close: 'बंद करें',
  retry: 'फिर कोशिश करें',
  seeAll: 'सभी देखें',
  search: 'खोजें',
  select: 'चुनें',
  loading: 'लोड हो रहा है',
  noMatches: 'कुछ नहीं मिला',
  clearSearch: 'खोज मिटाएँ',
  clearFilter: '{{label}} हटाएँ',
  rating: '10 में से {{rating}} रेटिंग',
  photoPosition: '{{total}} में से फ़ोटो {{position}}',
  offline: 'ऑफ़लाइन',
  updated: 'आखिरी अपडेट: {{time}}',
  shareFailed: 'शेयर नहीं हो पाया। फिर कोशिश करें।',
  storageFailed:
    'फ़ोन में सेव नहीं हो पाया। कुछ जगह खाली करें, नहीं तो आपके बदलाव मिट सकते हैं।',
  disclaimer: 'यह सिर्फ़ सामान्य जानकारी है, सलाह नहीं।',
  estimateDisclaimer: 'यह अनुमान सिर्फ़ जानकारी के लिए है, सलाह नहीं।',
};
