import type {reports as english} from '../en/reports';
import type {Translation} from '../Translation';

export const reports: Translation<typeof english> = {
  report: 'रिपोर्ट करें',
  title: {
    listing: 'इस विज्ञापन की रिपोर्ट करें',
    review: 'इस रिव्यू की रिपोर्ट करें',
    message: 'इस मैसेज की रिपोर्ट करें',
  },
  explanation: 'चुनें कि क्या गलत है। हमारी टीम जाँच करेगी और आपका नाम नहीं बताएगी।',
  reason: {
    fraud: 'धोखाधड़ी या ठगी',
    incorrect: 'गलत या भ्रामक जानकारी',
    offensive: 'गाली-गलौज या आपत्तिजनक बात',
    spam: 'स्पैम या प्रचार',
    other: 'कुछ और',
  },
  comment: 'और जानकारी (ज़रूरी नहीं)',
  send: 'रिपोर्ट भेजें',
  sent: 'धन्यवाद। हमारी टीम इसकी जाँच करेगी।',
  discardTitle: 'यह रिपोर्ट छोड़ दें?',
  discardMessage: 'आपकी लिखी हुई जानकारी मिट जाएगी।',
  offline: 'रिपोर्ट भेजने के लिए इंटरनेट से जुड़ें।',
};
