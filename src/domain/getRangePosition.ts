/** The fractions of a price bar's width between which the range lies. */
export const RANGE_START = 0.2;
export const RANGE_END = 0.8;

/** Where `price` lies on a price bar, from 0 to 1. Far-off prices stop at the ends. */
export function getRangePosition(
  price: number,
  {lowerBound, upperBound}: {lowerBound: number; upperBound: number},
): number {
  const fraction = (price - lowerBound) / Math.max(upperBound - lowerBound, 1);
  const position = RANGE_START + fraction * (RANGE_END - RANGE_START);
  return Math.min(Math.max(position, 0), 1);
}
