import type {home as english} from '../en/home';
import type {Translation} from '../Translation';

export const home: Translation<typeof english> = {
  greeting: 'नमस्ते',
  greetingWithName: 'नमस्ते, {{name}}',
  chooseCity: 'अपना शहर चुनें',
  changeCity: 'शहर बदलें, अभी {{city}}',
  searchCity: 'शहर खोजें',
  noCityMatches: 'इस नाम का शहर नहीं मिला। पास का बड़ा शहर खोजें।',
  searchPlaceholder: 'कार, बाइक और खबरें खोजें',
  inbox: 'इनबॉक्स',
  inboxUnread: 'इनबॉक्स, {{unreadCount}} अपठित',
  errorTitle: 'पहिया लोड नहीं हो पाया',
  shortcuts: {
    compare: 'तुलना',
    emi: 'EMI',
    shortlist: 'पसंदीदा',
    dealers: 'डीलर',
  },
  trending: 'ट्रेंडिंग',
  upcoming: 'आने वाली गाड़ियाँ',
  recentlyViewed: 'हाल में देखी गईं',
  browse: 'अपनी अगली गाड़ी खोजें',
  byBudget: 'बजट के हिसाब से',
  byBodyType: 'बॉडी टाइप के हिसाब से',
  latestNews: 'ताज़ा खबरें',
};
