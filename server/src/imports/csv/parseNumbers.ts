import {toAsciiDigits} from '../../toAsciiDigits.js';

/** `5,49,000` or `549,000`, grouped by commas or spaces. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3}(?:\.\d+)?$/;
const DECIMAL_PATTERN = /^\d*[.,]?\d+$/;
const QUANTITY_PATTERN = /^\+?([\d.,](?:[\d., ]*\d)?) ?(\D*)$/;
const EXPONENT_PATTERN = /^\d(?:\.\d+)?e[+-]?\d{1,2}$/i;
const CURRENCY_PATTERN = /^(?:₹|rs\.?|inr|रु\.?) ?| ?(?:₹|rs\.?|inr|rupees)$/g;

const EXPONENTS_BY_SUFFIX = new Map([
  ['', 0],
  ...['lakh', 'lakhs', 'lac', 'lacs', 'l', 'लाख'].map(
    suffix => [suffix, 5] as const,
  ),
  ...['crore', 'crores', 'cr', 'करोड़'].map(suffix => [suffix, 7] as const),
]);

export interface Quantity {
  amount: number;
  /** The text after the number, which may be empty. */
  unit: string;
}

/**
 * Reads `1,197 cc`, `17,4` or `1.74E+01`. A comma before three final digits groups them;
 * any other is a decimal comma. Returns undefined unless `text` is exactly one number.
 */
export function parseQuantity(text: string): Quantity | undefined {
  if (EXPONENT_PATTERN.test(text)) {
    return {amount: Number(text), unit: ''};
  }
  const [, digits = '', unit = ''] =
    QUANTITY_PATTERN.exec(toAsciiDigits(text)) ?? [];
  if (GROUPED_PATTERN.test(digits)) {
    return {amount: Number(digits.replace(/[, ]/g, '')), unit};
  }
  if (DECIMAL_PATTERN.test(digits)) {
    return {amount: Number(digits.replace(',', '.')), unit};
  }
  return undefined;
}

/** Reads `Rs. 5,49,000/-`, `5.49 Lakh` or `1.2 Crore` as rupees. */
export function parsePrice(text: string): number | undefined {
  const bareText = text
    .toLowerCase()
    .replace(/ ?(?:\/-|\*)$/, '')
    .replace(CURRENCY_PATTERN, '');
  // A spreadsheet rounds 1549000 when it saves it as 1.55E+06.
  if (EXPONENT_PATTERN.test(bareText)) {
    return undefined;
  }
  const quantity = parseQuantity(bareText);
  const exponent =
    quantity && EXPONENTS_BY_SUFFIX.get(quantity.unit.replace(/\.$/, ''));
  if (!quantity || exponent === undefined) {
    return undefined;
  }
  // `1,250 Lakh` can mean 1.25 or 1250 lakh.
  if (exponent > 0 && quantity.amount >= 1_000) {
    return undefined;
  }
  // Multiplication would turn 5.49 lakh into 549000.0000000001.
  const price = Number(`${quantity.amount}e${exponent}`);
  return Number.isInteger(price) ? price : undefined;
}
