import type {Schemas} from '../../api/apiTypes';

/** The total, else the middle of the range, else the ex-showroom price. */
export function getEmiPrefill({
  onRoad,
  onRoadRange,
  exShowroom,
}: Schemas['PriceQuote']): {price: number; isOnRoadPrice: boolean} {
  const onRoadPrice = onRoadRange
    ? Math.round((onRoadRange.min + onRoadRange.max) / 2)
    : onRoad;
  return {
    price: onRoadPrice ?? exShowroom,
    isOnRoadPrice: onRoadPrice !== null,
  };
}
