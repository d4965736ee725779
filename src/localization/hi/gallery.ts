import type {gallery as english} from '../en/gallery';
import type {Translation} from '../Translation';

export const gallery: Translation<typeof english> = {
  title: 'फ़ोटो',
  errorTitle: 'फ़ोटो लोड नहीं हो पाईं',
  photoErrorTitle: 'यह फ़ोटो लोड नहीं हो पाई',
  emptyTitle: 'कोई फ़ोटो नहीं',
  emptyMessage: 'इस गाड़ी की कोई फ़ोटो उपलब्ध नहीं है।',
  goBack: 'वापस जाएँ',
  share: 'शेयर करें',
  shareFailed: 'फ़ोटो शेयर नहीं हो पाई। इंटरनेट जाँचें और फिर कोशिश करें।',
  offline: 'आप ऑफ़लाइन हैं। शेयर करने के लिए इंटरनेट चाहिए।',
  credit: 'फ़ोटो: {{credit}}',
  showPhoto: 'फ़ोटो {{position}} दिखाएँ',
};
