import type {navigation as english} from '../en/navigation';
import type {Translation} from '../Translation';

export const navigation: Translation<typeof english> = {
  tabs: {Home: 'होम', Research: 'रिसर्च', Sell: 'बेचें', News: 'खबरें', More: 'और'},
  failure: {
    title: 'यह स्क्रीन नहीं खुल पाई',
    message: 'कुछ गड़बड़ हो गई। फिर कोशिश करें या वापस जाएँ।',
  },
  loadMore: 'और दिखाएँ',
};
