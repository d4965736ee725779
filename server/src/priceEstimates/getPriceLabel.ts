import type {PriceEstimate, PriceLabel} from './priceEstimateSchemas.js';

const UNUSUALLY_LOW_RATIO = 0.8;

export function getPriceLabel(
  price: number,
  {estimatedPrice, lowerBound, upperBound}: PriceEstimate,
): PriceLabel {
  if (price < lowerBound * UNUSUALLY_LOW_RATIO) {
    return 'unusuallyLow';
  }
  if (price <= (lowerBound + estimatedPrice) / 2) {
    return 'good';
  }
  return price <= upperBound ? 'fair' : 'high';
}
