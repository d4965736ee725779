import {parseDecimal} from './parseDecimal';

/** Like `parseDecimal`, but returns null unless the value is a safe integer. */
export function parseInteger(text: string): number | null {
  const value = parseDecimal(text);
  return Number.isSafeInteger(value) ? value : null;
}
