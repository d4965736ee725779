import type {map as english} from '../en/map';
import type {Translation} from '../Translation';

export const map: Translation<typeof english> = {
  attribution: '© OpenStreetMap योगदानकर्ता · GeoNames · Natural Earth',
  zoomIn: 'ज़ूम इन करें',
  zoomOut: 'ज़ूम आउट करें',
  locate: 'मेरी लोकेशन इस्तेमाल करें',
  userLocation: 'आपकी लोकेशन',
  cluster: 'यहाँ {{count}} डीलर हैं',
  loadFailed: 'नक्शा नहीं खुल सका। फिर कोशिश करने के लिए टैप करें।',
};
