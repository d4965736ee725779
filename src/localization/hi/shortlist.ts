import type {shortlist as english} from '../en/shortlist';
import type {Translation} from '../Translation';

export const shortlist: Translation<typeof english> = {
  title: 'पसंदीदा',
  kinds: {model: 'नई', listing: 'पुरानी'},
  add: '{{title}} को पसंदीदा में जोड़ें',
  remove: '{{title}} को पसंदीदा से हटाएँ',
  full: 'पसंदीदा में {{maxCount}} गाड़ियाँ ही आ सकती हैं। पहले कोई एक हटाएँ।',
  compare: 'तुलना में जोड़ें',
  priceDrop: '{{amount}} सस्ती',
  refreshFailed: 'आज की कीमतें नहीं मिल सकीं। ये सेव करते समय की कीमतें हैं।',
  availability: {
    sold: 'बिक गई',
    unavailable: 'उपलब्ध नहीं',
    discontinued: 'बंद हो चुकी',
  },
  emptyTitle: 'अभी कुछ सेव नहीं है',
  emptyMessage: {
    model: 'किसी कार या बाइक पर दिल दबाएँ, और कीमत घटने पर यहाँ देखें।',
    listing: 'किसी पुरानी गाड़ी पर दिल दबाएँ, और उसके सस्ती होने या बिकने पर यहाँ देखें।',
  },
  browse: {model: 'नई कारें देखें', listing: 'पुरानी कारें देखें'},
};
