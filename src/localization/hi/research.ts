import type {research as english} from '../en/research';
import type {Translation} from '../Translation';

export const research: Translation<typeof english> = {
  segments: {
    newCars: 'नई कार',
    usedCars: 'पुरानी कार',
    newBikes: 'नई बाइक',
    usedBikes: 'पुरानी बाइक',
  },
  sortBy: 'क्रम चुनें',
  sorts: {
    popular: 'लोकप्रिय',
    priceAsc: 'सबसे कम कीमत',
    priceDesc: 'सबसे ज़्यादा कीमत',
    rating: 'सबसे अच्छी रेटिंग',
    launchDate: 'जल्द लॉन्च',
  },
  budget: 'बजट',
  bodyType: 'बॉडी टाइप',
  brand: 'ब्रांड',
  fuel: 'ईंधन',
  status: 'उपलब्धता',
  priceUnder: '{{price}} तक',
  priceAbove: '{{price}} से ऊपर',
  showResults: 'नतीजे देखें',
  clearFilters: 'फ़िल्टर हटाएँ',
  errorTitle: {car: 'कारें लोड नहीं हो पाईं', bike: 'बाइक लोड नहीं हो पाईं'},
  brandsErrorTitle: 'ब्रांड लोड नहीं हो पाए',
  emptyTitle: {car: 'कोई कार नहीं मिली', bike: 'कोई बाइक नहीं मिली'},
  emptyMessage: 'बजट बढ़ाकर या फ़िल्टर कम करके देखें।',
  noModels: {
    title: {car: 'अभी कोई कार नहीं', bike: 'अभी कोई बाइक नहीं'},
    message: 'नए मॉडल आते ही यहाँ दिखेंगे।',
    action: 'रीफ़्रेश करें',
  },
};
