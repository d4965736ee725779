const PHONE_NUMBER_PATTERN =
  /\+91\d{10,}|(?:\+91[ -]?|\b(?:0|91)?)[6-9]\d{4}[ -]?\d{5}\b/g;

/** Keeps the last four digits of each phone number in `text`. */
export function maskPhoneNumbers(text: string): string {
  return text.replace(
    PHONE_NUMBER_PATTERN,
    phone => `••••••${phone.slice(-4)}`,
  );
}
