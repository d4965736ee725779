import type {navigation as english} from '../en/navigation';
import type {Translation} from '../Translation';

export const navigation: Translation<typeof english> = {
  tabs: {Home: 'होम', Research: 'रिसर्च', Sell: 'बेचें', News: 'ख़बरें', More: 'और'},
  loadMore: 'और दिखाएँ',
};
