import type {priceEstimate as english} from '../en/priceEstimate';
import type {Translation} from '../Translation';

export const priceEstimate: Translation<typeof english> = {
  title: 'कीमत की जाँच',
  labels: {
    unusuallyLow: 'बहुत कम कीमत',
    good: 'अच्छी कीमत',
    fair: 'ठीक कीमत',
    high: 'ज़्यादा कीमत',
  },
  range: {
    car: 'ऐसी कारों की कीमत {{range}}',
    bike: 'ऐसी बाइकों की कीमत {{range}}',
  },
  source: 'दूसरे विक्रेताओं के {{comparableCount}} विज्ञापनों के आधार पर',
  caution: {
    buyer:
      'इतनी कम कीमत के पीछे छिपी खराबी या धोखा हो सकता है। कोई भी पैसा देने से पहले गाड़ी और उसके कागज़ देख लें।',
    seller:
      'इतनी कम कीमत पर खरीदारों को चेतावनी दिखती है। देख लें कि कोई अंक छूटा तो नहीं है।',
  },
};
