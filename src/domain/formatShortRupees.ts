import {formatIndianNumber} from './formatIndianNumber';

export interface AmountUnitNames {
  lakh: string;
  crore: string;
}

interface ShortAmount {
  figure: string;
  unit: keyof AmountUnitNames | null;
}

const LAKH = 100_000;
const CRORE = 100 * LAKH;

/** `₹10.73 Lakh` or `₹5 Crore`. An amount below one lakh is written in full. */
export function formatShortRupees(
  amount: number,
  unitNames: AmountUnitNames,
): string {
  const {figure, unit} = shortenAmount(amount);
  return unit ? `₹${figure} ${unitNames[unit]}` : `₹${figure}`;
}

/** `₹10.73 – 20.20 Lakh`. A unit that both bounds share is written once. */
export function formatShortRupeeRange(
  minimum: number,
  maximum: number,
  unitNames: AmountUnitNames,
): string {
  const lowerText = formatShortRupees(minimum, unitNames);
  const upperText = formatShortRupees(maximum, unitNames);
  if (lowerText === upperText) {
    return lowerText;
  }
  const lower = shortenAmount(minimum);
  const upper = shortenAmount(maximum);
  return upper.unit && lower.unit === upper.unit
    ? `₹${lower.figure} – ${upper.figure} ${unitNames[upper.unit]}`
    : `${lowerText} – ${upperText}`;
}

function shortenAmount(amount: number): ShortAmount {
  if (Math.round(amount) < LAKH) {
    return {figure: formatIndianNumber(amount), unit: null};
  }
  // The unit is chosen after rounding, so 99,99,999 is 1 crore, not 100 lakh.
  const lakhHundredths = Math.round(amount / (LAKH / 100));
  if (lakhHundredths < 100 * 100) {
    return {figure: formatHundredths(lakhHundredths), unit: 'lakh'};
  }
  const croreHundredths = Math.round(amount / (CRORE / 100));
  return {figure: formatHundredths(croreHundredths), unit: 'crore'};
}

function formatHundredths(hundredths: number): string {
  return (hundredths / 100).toFixed(hundredths % 100 === 0 ? 0 : 2);
}
