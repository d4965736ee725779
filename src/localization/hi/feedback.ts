import type {feedback as english} from '../en/feedback';
import type {Translation} from '../Translation';

export const feedback: Translation<typeof english> = {
  title: 'फ़ीडबैक भेजें',
  heading: 'हम क्या बेहतर कर सकते हैं?',
  intro: 'कोई दिक्कत बताएँ, नया फ़ीचर सुझाएँ या बताएँ कि कौन-सी गाड़ी नहीं मिली।',
  label: 'आपका फ़ीडबैक',
  placeholder: 'हिंदी या अंग्रेज़ी में लिखें',
  versionHint: 'इसके साथ आपके ऐप का वर्ज़न ({{appVersion}}) भी जाएगा।',
  required: 'पहले कुछ लिखें।',
  send: 'भेजें',
  offline: 'इसे भेजने के लिए इंटरनेट चालू करें।',
  sent: {
    title: 'धन्यवाद',
    message: 'आपका फ़ीडबैक हमारी टीम तक पहुँच गया है।',
    action: 'ठीक है',
  },
  discard: {
    title: 'फ़ीडबैक छोड़ दें?',
    message: 'आपने जो लिखा है, वह अभी भेजा नहीं गया है।',
  },
};
