import {
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import {z} from 'zod';
import {toAsciiDigits} from '../toAsciiDigits.js';

const MOBILE_NUMBER_PATTERN = /^[6-9]\d{9}$/;

/** An Indian mobile number as people type it, normalized to E.164. */
export const mobilePhoneSchema = createPhoneSchema(
  'Must be an Indian mobile number',
  phone => MOBILE_NUMBER_PATTERN.test(phone.nationalNumber),
);

/** A mobile, landline or toll-free Indian number, normalized to E.164. */
export const contactPhoneSchema = createPhoneSchema(
  'Must be an Indian phone number, with its area code for a landline',
  phone => phone.isPossible() && phone.nationalNumber.length >= 10,
);

function createPhoneSchema(
  message: string,
  isAccepted: (phone: PhoneNumber) => boolean,
) {
  return z
    .string()
    .max(30)
    .transform((text, refinement) => {
      const asciiText = toAsciiDigits(text.trim());
      const phone = parsePhoneNumberFromString(asciiText, {
        defaultCountry: 'IN',
        extract: false,
      });
      if (phone?.countryCallingCode !== '91' || !isAccepted(phone)) {
        refinement.addIssue({code: 'custom', message, input: text});
        return z.NEVER;
      }
      return String(phone.number);
    });
}
