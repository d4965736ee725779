import type {library as english} from '../en/library';
import type {Translation} from '../Translation';

export const library: Translation<typeof english> = {
  title: 'ऑफ़लाइन लाइब्रेरी',
  types: {article: 'लेख', brochure: 'ब्रोशर'},
  usage: '{{limit}} में से {{used}}',
  usageLabel: 'इस्तेमाल हुई जगह',
  itemCount_one: '{{count}} आइटम',
  itemCount_other: '{{count}} आइटम',
  deleteItem: '{{title}} हटाएँ',
  deleteAll: 'सब हटाएँ',
  deletion: {
    title_one: 'यह आइटम हटाएँ?',
    title_other: 'सभी {{count}} आइटम हटाएँ?',
    message_one: 'इसे दोबारा पढ़ने के लिए इंटरनेट चाहिए होगा।',
    message_other: 'इन्हें दोबारा पढ़ने के लिए इंटरनेट चाहिए होगा।',
    confirm: 'हटाएँ',
  },
  empty: {
    title: 'अभी कुछ सेव नहीं है',
    message: 'कोई लेख सेव करें या ब्रोशर खोलें, फिर उसे यहाँ बिना इंटरनेट पढ़ें।',
  },
  full: {
    title: 'आपकी ऑफ़लाइन लाइब्रेरी भर गई है',
    message: 'इसमें {{limit}} तक आता है। इसे सेव करने के लिए कुछ हटाएँ।',
    action: 'जगह खाली करें',
  },
  brochure: {
    downloading: 'ब्रोशर डाउनलोड हो रहा है',
    savedHint: 'यह आपकी ऑफ़लाइन लाइब्रेरी में रहेगा।',
    share: 'ब्रोशर शेयर करें',
    shareFailed: 'ब्रोशर शेयर नहीं हो पाया। फिर कोशिश करें।',
    offline: {
      title: 'आप ऑफ़लाइन हैं',
      message: 'इंटरनेट मिलते ही डाउनलोड शुरू हो जाएगा।',
    },
    cancelled: {
      title: 'डाउनलोड रोक दिया',
      message: 'आपके फ़ोन में कुछ सेव नहीं हुआ।',
    },
    failed: {
      title: 'ब्रोशर डाउनलोड नहीं हो पाया',
      message: 'इंटरनेट और फ़ोन की स्टोरेज देख लें।',
    },
    libraryFull: {
      title: 'इस ब्रोशर के लिए जगह नहीं है',
      message: 'ऑफ़लाइन लाइब्रेरी से कुछ हटाकर फिर कोशिश करें।',
    },
    unreadable: {
      title: 'ब्रोशर खुल नहीं पाया',
      message: 'फिर कोशिश करें, या शेयर करके किसी दूसरे ऐप में खोलें।',
    },
    absent: {
      title: 'अभी ब्रोशर नहीं है',
      message: 'हमारे पास इस मॉडल का ब्रोशर नहीं है।',
      action: 'वापस जाएँ',
    },
  },
};
