/** Rounds to an integer and groups its digits in lakhs and crores: `12,34,567`. */
export function formatIndianNumber(value: number): string {
  return String(Math.round(value)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}
