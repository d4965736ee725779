import type {vehicle as english} from '../en/vehicle';
import type {Translation} from '../Translation';

export const vehicle: Translation<typeof english> = {
  type: {car: 'कार', bike: 'बाइक'},
  typePlural: {car: 'कारें', bike: 'बाइक'},
  fuel: {
    petrol: 'पेट्रोल',
    diesel: 'डीज़ल',
    cng: 'सीएनजी',
    electric: 'इलेक्ट्रिक',
    hybrid: 'हाइब्रिड',
  },
  transmission: {manual: 'मैनुअल', automatic: 'ऑटोमैटिक'},
  ownerOrdinal: {
    '1': 'पहला',
    '2': 'दूसरा',
    '3': 'तीसरा',
    '4': 'चौथा',
    '5': 'पाँचवाँ',
  },
  owner: '{{ordinal}} मालिक',
  listingStatus: {
    pending: 'जाँच में',
    live: 'लाइव',
    sold: 'बिक गई',
    rejected: 'नामंज़ूर',
    expired: 'अवधि खत्म',
  },
  bodyType: {
    hatchback: 'हैचबैक',
    sedan: 'सेडान',
    suv: 'एसयूवी',
    muv: 'एमयूवी',
    coupe: 'कूपे',
    pickup: 'पिकअप',
    commuter: 'कम्यूटर',
    sports: 'स्पोर्ट्स',
    street: 'स्ट्रीट',
    cruiser: 'क्रूज़र',
    adventure: 'एडवेंचर',
    scooter: 'स्कूटर',
  },
};
