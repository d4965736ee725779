import {toAsciiDigits} from '../toAsciiDigits.js';

/** Indexed by digit: English, Hinglish and Hindi, and the letters that look alike. */
const DIGIT_WORDS = [
  ['zero', 'shunya', 'शून्य', 'जीरो', 'o'],
  ['one', 'ek', 'एक', 'l'],
  ['two', 'do', 'दो'],
  ['three', 'teen', 'तीन'],
  ['four', 'char', 'chaar', 'चार'],
  ['five', 'panch', 'paanch', 'पांच', 'पाँच'],
  ['six', 'chhe', 'cheh', 'छह', 'छः'],
  ['seven', 'saat', 'सात'],
  ['eight', 'aath', 'आठ'],
  ['nine', 'nau', 'नौ'],
];

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;

/** The keycap marks of emoji digits, and zero-width characters. */
const DECORATION_PATTERN = /\u20E3|\uFE0F|\p{Cf}/gu;

/** A comma is no separator, since prices and distances are written with it. */
const MOBILE_NUMBER_PATTERN =
  /(?<!\d,?)(?:0{0,2}91|0)?[6-9](?:[^\p{L}\p{N},₹]{0,3}\d){9}(?!,?\d)/u;

/** Finds an Indian mobile number, also when it is spaced out or spelled out. */
export function containsPhoneNumber(text: string): boolean {
  const normalizedText = toAsciiDigits(text.normalize('NFKC').toLowerCase())
    .replace(DECORATION_PATTERN, '')
    .replace(WORD_PATTERN, word => {
      const digit = DIGIT_WORDS.findIndex(words => words.includes(word));
      return digit === -1 ? word : String(digit);
    });
  return MOBILE_NUMBER_PATTERN.test(normalizedText);
}
