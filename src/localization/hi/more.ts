import type {more as english} from '../en/more';
import type {Translation} from '../Translation';

export const more: Translation<typeof english> = {
  activity: 'आपकी गतिविधि',
  helpAndSettings: 'मदद और सेटिंग',
  account: 'खाता',
  myListings: 'मेरे विज्ञापन',
  myBookings: 'मेरी बुकिंग',
  language: 'भाषा',
  dataCredits: 'डेटा के स्रोत',
  version: 'पहिया {{appVersion}}',
  creditsIntroduction:
    'पहिया खुले डेटा और ओपन-सोर्स काम से बना है। नक्शे की सीमाएँ अनुमानित हैं, प्रमाणित नहीं।',
  creditSubjects: {
    coasts: 'समुद्र तट और झीलें',
    places: 'शहर और जगहों के नाम',
    localities: 'इलाकों की स्थिति',
    roads: 'हाईवे, रेल, नदियाँ और शहरी क्षेत्र',
    borders: 'सीमाएँ',
    font: 'फ़ॉन्ट',
    icons: 'आइकन',
    pdfViewer: 'ब्रोशर व्यूअर',
  },
};
