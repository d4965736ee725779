import type {gallery as english} from '../en/gallery';
import type {Translation} from '../Translation';

export const gallery: Translation<typeof english> = {
  title: 'फ़ोटो',
  errorTitle: 'फ़ोटो लोड नहीं हो पाईं',
  share: 'शेयर करें',
  shareFailed: 'फ़ोटो शेयर नहीं हो पाई। इंटरनेट जाँचें और फिर कोशिश करें।',
  offline: 'आप ऑफ़लाइन हैं। शेयर करने के लिए इंटरनेट चाहिए।',
  credit: 'फ़ोटो: {{credit}}',
  showPhoto: 'फ़ोटो {{position}} दिखाएँ',
};
