import type {quote as english} from '../en/quote';
import type {Translation} from '../Translation';

export const quote: Translation<typeof english> = {
  title: 'ऑन-रोड कीमत',
  city: 'शहर',
  chooseCity: 'अपना शहर चुनें',
  cityPromptTitle: 'रजिस्ट्रेशन कहाँ कराएँगे?',
  cityPromptMessage:
    'रोड टैक्स और बीमा हर शहर में अलग होते हैं। पूरा हिसाब देखने के लिए अपना शहर चुनें। फ़ोन नंबर की ज़रूरत नहीं।',
  errorTitle: 'कीमत लोड नहीं हो पाई',
  charges: {
    exShowroom: 'एक्स-शोरूम',
    roadTax: 'रोड टैक्स',
    cess: 'सेस',
    stateFee: 'राज्य के शुल्क',
    parkingFee: 'नगर निगम पार्किंग शुल्क',
    registration: 'रजिस्ट्रेशन',
    smartCard: 'RC स्मार्ट कार्ड',
    numberPlate: 'नंबर प्लेट',
    hypothecation: 'हाइपोथिकेशन',
    insurance: 'बीमा, बिना छूट',
    tcs: 'TCS',
    fastag: 'फ़ास्टैग',
  },
  rates: {
    exShowroomPrice: '{{label}} ({{percent}}%)',
    preGstPrice: '{{label}} (GST से पहले {{percent}}%)',
    insuredValue: '{{label}} (IDV का {{percent}}%)',
    roadTax: '{{label}} (टैक्स का {{percent}}%)',
    premium: '{{label}} (प्रीमियम का {{percent}}%)',
  },
  waived: '{{label}} (माफ़)',
  unknownAmount: 'पता नहीं',
  total: '{{city}} में ऑन-रोड',
  rangeTitle: '{{city}} के लिए ऑन-रोड रेंज',
  rangeReasons: {
    missingTaxRule:
      'इस गाड़ी पर {{state}} का रोड टैक्स हमारे पास नहीं है, इसलिए यह दूसरे राज्यों की कीमतों की रेंज है। सही रकम डीलर बता सकता है।',
    missingSpecs:
      'कुछ शुल्क इंजन, मोटर या लंबाई से तय होते हैं, और इस वेरिएंट का वह आँकड़ा अभी हमारे पास नहीं है।',
  },
  checkedOn: 'दरें {{date}} को जाँची गईं',
  approximateNote: '≈ यानी अनुमानित।',
  exclusionsNote:
    'बीमा अक्सर इससे सस्ता मिल जाता है। डीलर हैंडलिंग और एक्सेसरीज़ शामिल नहीं हैं।',
  loan: 'लोन पर खरीद रहे हैं',
  loanDescription: 'RTO का हाइपोथिकेशन शुल्क जुड़ेगा',
};
