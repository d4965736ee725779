import {toAsciiDigits} from '../../toAsciiDigits.js';

const NUKTA_AND_INVISIBLE_PATTERN = /\u093c|\p{Default_Ignorable_Code_Point}/gu;

/** Reduces the spellings of one word to the form that the fraud vocabulary lists. */
export function normalizeMessage(message: string): string {
  return toAsciiDigits(message)
    .normalize('NFKD')
    .toLowerCase()
    .replace(NUKTA_AND_INVISIBLE_PATTERN, '')
    .replaceAll('\u0901', '\u0902')
    .replaceAll('’', "'")
    .replace(/(?<=\d),(?=\d)/g, '')
    .replace(/\b[o0][ .-]?t[ .-]?p\b/g, 'otp')
    .replace(/\bq[ .-]r\b/g, 'qr')
    .replace(/\brs\.?(?=[ \d])/g, 'rs ')
    .replace(/[^\S\n]+/g, ' ');
}
