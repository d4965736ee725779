import type {bookings as english} from '../en/bookings';
import type {Translation} from '../Translation';

export const bookings: Translation<typeof english> = {
  date: 'तारीख',
  time: 'समय',
  slots: {
    morning: {name: 'सुबह', hours: '10 – 12'},
    afternoon: {name: 'दोपहर', hours: '12 – 4'},
    evening: {name: 'शाम', hours: '4 – 7'},
  },
  statuses: {
    requested: 'अनुरोध भेजा',
    confirmed: 'कन्फ़र्म',
    cancelled: 'रद्द',
    completed: 'पूरी हुई',
    past: 'तारीख निकल गई',
  },
  form: {
    title: 'टेस्ट ड्राइव बुक करें',
    model: 'मॉडल',
    searchModels: 'ब्रांड या मॉडल खोजें',
    noModels: 'बिक्री में ऐसा कोई मॉडल नहीं मिला। दूसरा नाम खोजें।',
    modelsErrorTitle: 'मॉडल लोड नहीं हो पाए',
    dealer: 'डीलर',
    modelFirst: 'पहले मॉडल चुनें',
    cityMessage: 'आप टेस्ट ड्राइव किस शहर में लेना चाहेंगे?',
    changeCity: '{{city}} · शहर बदलें',
    noDealers: 'यहाँ अभी इस ब्रांड का कोई वेरिफ़ाइड डीलर नहीं है।',
    datePlaceholder: 'कल से {{lastDate}} तक',
    name: 'नाम',
    phone: 'मोबाइल नंबर',
    phoneHint: 'आपका नंबर सिर्फ़ आपके चुने हुए डीलर को मिलेगा।',
    submit: 'अनुरोध भेजें',
    offline: 'बुक करने के लिए ऑनलाइन आएँ। आपकी जानकारी यहीं रहेगी।',
    earlierRequestBooked:
      'आपका पिछला अनुरोध पहुँच चुका था। बदलने के लिए उसे रद्द करके दोबारा बुक करें।',
    discardTitle: 'यह बुकिंग छोड़ दें?',
    discardMessage: 'आपकी भरी हुई जानकारी हट जाएगी।',
  },
  errors: {
    model: 'मॉडल चुनें',
    variant: 'वेरिएंट चुनें',
    dealer: 'डीलर चुनें',
    dealerBrand: 'यह डीलर {{brandName}} नहीं बेचता। दूसरा डीलर चुनें।',
    date: 'तारीख चुनें',
    slot: 'समय चुनें',
  },
  rejections: {
    variantId: 'यह वेरिएंट अब उपलब्ध नहीं है। दूसरा चुनें।',
    dealerId: 'यह डीलर यह बुकिंग नहीं ले सकता। दूसरा चुनें।',
    date: 'कल से अगले 30 दिनों के बीच की तारीख चुनें',
  },
  limit: {
    guest: {
      message: 'उन्हें देखने और कोई एक रद्द करने के लिए इसी नंबर से साइन इन करें।',
      action: 'साइन इन करके देखें',
    },
    signedIn: {
      message: 'नई बुकिंग के लिए कोई एक रद्द करें।',
      action: 'मेरी बुकिंग देखें',
    },
  },
  confirmation: {
    title: 'टेस्ट ड्राइव का अनुरोध भेज दिया',
    message: '{{dealerName}} SMS से कन्फ़र्म करेंगे। आपका नंबर सिर्फ़ उन्हें मिलेगा।',
    showroom: 'शोरूम',
    reminder: 'ड्राइविंग लाइसेंस साथ लाएँ। आप एक दिन पहले तक रद्द कर सकते हैं।',
    tokenLost:
      'यह बुकिंग आपके फ़ोन पर सेव नहीं हो पाई। इसे देखने या रद्द करने के लिए उसी नंबर से साइन इन करें।',
    openMyBookings: 'मेरी बुकिंग देखें',
  },
  list: {
    errorTitle: 'आपकी बुकिंग लोड नहीं हो पाईं',
    emptyTitle: 'अभी कोई टेस्ट ड्राइव नहीं',
    emptyMessage: 'फ़ैसले से पहले पास के शोरूम में कार या बाइक चलाकर देखें।',
    signIn: 'सारी बुकिंग देखने के लिए साइन इन करें',
    bookAgain: 'दोबारा बुक करें',
  },
  cancellation: {
    title: 'यह टेस्ट ड्राइव रद्द करें?',
    message: 'हम {{dealerName}} को बता देंगे कि आप {{date}} को नहीं आएँगे।',
    confirm: 'बुकिंग रद्द करें',
    keep: 'रहने दें',
    done: 'टेस्ट ड्राइव रद्द हो गई',
    closed: 'यह आज है। बदलने या रद्द करने के लिए डीलर को कॉल करें।',
    offline: 'रद्द करने के लिए ऑनलाइन आएँ।',
  },
};
