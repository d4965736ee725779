import {normalizeDigits} from './normalizeDigits';

const MOBILE_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

/** Returns a typed Indian mobile number in E.164 (`+919876543210`), or null. */
export function parseMobileNumber(text: string): string | null {
  // Numbers copied from a contacts app carry bidirectional control characters.
  const compactText = normalizeDigits(text).replace(
    /[\s().\-\u2010-\u2015\u202A-\u202E]/g,
    '',
  );
  const match = MOBILE_NUMBER_PATTERN.exec(compactText);
  return match ? `+91${match[1]}` : null;
}
