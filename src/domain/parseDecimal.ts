import {normalizeDigits} from './normalizeDigits';

const MAX_TEXT_LENGTH = 50;
const AMOUNT_PATTERN = /^(?:₹|rs\.?|inr|रु\.?)?(\d+\.?\d*|\.\d+)(\D*?)(?:\/-)?$/;
const UNIT_EXPONENTS = [
  {pattern: /^$/, exponent: 0},
  {pattern: /^(k|thousand|हज\u093C?ार|ह\u095Bार)$/, exponent: 3},
  {pattern: /^(l|lakhs?|lacs?|लाख)$/, exponent: 5},
  {pattern: /^(cr|crores?|करोड\u093C?|करो\u095C)$/, exponent: 7},
];

/**
 * Parses a typed non-negative number such as `₹ 5,00,000`, `९.५` or
 * `4.85 lakh`. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const compactText = normalizeDigits(text).toLowerCase().replace(/[\s,]/g, '');
  const [, digits, unitName = ''] = AMOUNT_PATTERN.exec(compactText) ?? [];
  const unit = UNIT_EXPONENTS.find(({pattern}) => pattern.test(unitName));
  // Exponent notation is exact where 4.85 * 100000 is not.
  return digits && unit ? Number(`${digits}e${unit.exponent}`) : null;
}
