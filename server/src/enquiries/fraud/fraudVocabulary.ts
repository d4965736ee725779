/**
 * Word lists in English, romanized Hindi and Devanagari. They match the output of
 * `normalizeMessage`: lower case, with no nukta, and an anusvara for each chandrabindu.
 */

export const OTP = createWordPattern(
  'otp|one time pass(word|code)?|verification code|cvv|any ?desk|team ?viewer',
  '(upi|atm|card) pin|(\\d|four|six) (digit|ank)',
  'ओटीपी|(यूपीआई|एटीएम) पिन|(\\d|चार|छह) अंक\\S*',
);

export const CODE = createWordPattern(
  '(?<!(pin|paint|colou?r|error|fault|qr) )code',
  '(?<!(पिन|क्यूआर|qr) )कोड',
);

export const CODE_ARRIVAL = createWordPattern(
  'came|got|get|received?|sms|aa?ya|aa?yega',
  'आया|आएगा|मैसेज',
);

export const QR_CODE = createWordPattern(
  'qr|bar ?code|(?<!obd )scanner',
  'क्यू ?आर|बार ?कोड|स्कैनर',
);

export const SCAN = createWordPattern('scan(ning)?', 'स्कैन');

/** "phone pe" in two words is Hindi for "on the phone". */
export const PAYMENT_APP = createWordPattern(
  'upi|g ?pay|google ?pay|phonepe|phone ?pay|paytm|bhim',
  'यूपीआई|गूगल ?पे|फोनपे|पेटीएम',
);

export const PAYMENT_APP_COMMAND = createWordPattern(
  '(upi|g ?pay|google ?pay|phonepe|paytm) me',
);

/** Unlike an email address, a UPI id has no dot after the `@`. */
export const UPI_ID = /[\w.-]@[a-z]{2,15}(?![\w-]|\.\w)/;

export const PAYMENT_PROMPT = createWordPattern('request|link', 'रिक्वेस्ट|लिंक');

export const APPROVE = createWordPattern(
  'accept|approve|click|tap',
  'एक्सेप्ट|स्वीकार|क्लिक',
);

export const ADVANCE = createWordPattern(
  '(?<!in )adv[ae]n[cs]e?|token|upfront|ba?yana|peshgi|refundable',
  '(booking|security|holding) (amount|money|deposit|fees?)',
  '(transport|courier|delivery|shipping|parcel|gate ?pass|processing|parking)( ka| ki)? (charges?|fees?|cost)',
  'एडवांस|अग्रिम|बयाना|पेशगी|टोकन|(बुकिंग|सिक्योरिटी) (राशि|अमाउंट)',
  '(ट्रांसपोर्ट|कूरियर|डिलीवरी|पार्सल|गेट ?पास)( का| की)? (चार्ज|शुल्क|फीस|खर्च)',
);

/** Verbs that can only mean moving money when an amount stands beside them. */
export const REMIT = createWordPattern(
  'pay|send|transfer|deposit|bhej\\w*|daa?l\\w*|jama',
  'भेज\\S*|डाल\\S*|जमा|ट्रांसफर|भुगतान',
);

export const DEMAND = createWordPattern(
  'give|need(ed)?|required?|must|paid|de|do|dena|dijiye|karo|kijiye|chahiye|lagega|padega',
  'दे|दो|दें|देना|दीजिए|करो|करें|कीजिए|चाहिए|लगेगा|पडेगा',
);

export const MONEY = createWordPattern(
  '\\d{3,}|\\d+ ?k|rs|rupees?|rup[ae]?y[ae]|money|amount|payment|half|pais[ae]',
  'रुपये|रुपए|पैसे|पैसा|रकम|राशि|पेमेंट',
);

export const BEFOREHAND = createWordPattern(
  'first(?! owner)|now|in advance|p[ae]hle|abhi',
  'पहले|अभी',
);

export const ARMED_FORCES = createWordPattern(
  'army|military|defen[cs]e|air ?force|navy(?! blue)|cisf|crpf|bsf|soldier|fauji?|subedar',
  'सेना|आर्मी|फौजी?|सैनिक|सीआईएसएफ|सीआरपीएफ|बीएसएफ',
);

export const REMOTE_SALE = createWordPattern(
  'transfer(r?ed)?|post(ed|ing)|relocat\\w+|duty|courier|parcel|ship|cargo|canteen card|id card',
  "(cannot|can't) (meet|come)|mil nahi|tabadla|badli",
  'तबादला|ट्रांसफर|पोस्टिंग|बदली|ड्यूटी|कूरियर|पार्सल|मिल नहीं',
);

export const NEGATION = createWordPattern(
  "no|not|never|don'?t|won'?t|without|nahin?|nhi|mat|bina",
  'नहीं|मत|न|बिना',
);

/** Payment that follows a meeting or an inspection is the safe order. */
export const IN_PERSON = createWordPattern(
  '(after|when|once) (\\S+ ){0,2}(meet\\w*|see\\w*|inspect\\w*|test drive|check\\w*)|in person|cash',
  '(milne|dekhne) (ke baad|par|pe)|milkar|dekh(kar| ke| lo|unga)',
  '(मिलने|देखने) (के बाद|पर)|मिलकर|देखकर|देखूंगा|नकद',
);

/** `\b` knows only ASCII, so word boundaries are written as lookarounds. */
function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(
    `(?<![\\p{L}\\p{M}\\d])(?:${alternatives.join('|')})(?![\\p{L}\\p{M}\\d])`,
    'u',
  );
}
