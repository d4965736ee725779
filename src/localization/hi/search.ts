import type {search as english} from '../en/search';
import type {Translation} from '../Translation';

export const search: Translation<typeof english> = {
  placeholder: 'कार, बाइक या खबरें',
  recent: 'हाल की खोज',
  clearRecent: 'हटाएँ',
  examples: 'ये खोजकर देखें',
  trending: 'ट्रेंडिंग',
  groups: {models: 'मॉडल', listings: 'पुरानी गाड़ियाँ', articles: 'खबरें'},
  errorTitle: 'खोज नहीं हो पाई',
  noResults: {
    title: 'कुछ नहीं मिला',
    message: 'स्पेलिंग देख लें, या हमें बताएँ कि कौन-सी गाड़ी नहीं मिली।',
    feedbackText: 'मैंने "{{text}}" खोजा, पर कुछ नहीं मिला। ',
  },
};
