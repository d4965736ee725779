import {formatIndianNumber} from './formatIndianNumber';

/** Formats `amount` in whole rupees: `₹12,34,567`. */
export function formatRupees(amount: number): string {
  const sign = Math.round(amount) < 0 ? '-' : '';
  return `${sign}₹${formatIndianNumber(Math.abs(Math.round(amount)))}`;
}
