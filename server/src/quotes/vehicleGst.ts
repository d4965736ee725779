import type {Purchase} from './quoteTypes.js';

/** The GST classes in force since 2025-09-22. The limits are inclusive. */
const ELECTRIC_RATE_PERCENT = 5;
const SMALL_VEHICLE_RATE_PERCENT = 18;
const LARGE_VEHICLE_RATE_PERCENT = 40;
export const SMALL_CAR_MAX_LENGTH_MM = 4_000;

/** Returns null if the GST class depends on a measure that `purchase` lacks. */
export function calculatePreGstPrice(purchase: Purchase): number | null {
  const ratePercent = getGstRatePercent(purchase);
  return ratePercent === null
    ? null
    : (purchase.exShowroomPrice * 100) / (100 + ratePercent);
}

export function getSmallVehicleMaxCc({vehicleType, fuel}: Purchase): number {
  if (vehicleType === 'bike') {
    return 350;
  }
  return fuel === 'diesel' ? 1_500 : 1_200;
}

function getGstRatePercent(purchase: Purchase): number | null {
  if (purchase.fuel === 'electric') {
    return ELECTRIC_RATE_PERCENT;
  }
  const limits = [
    {value: purchase.engineCc, maximum: getSmallVehicleMaxCc(purchase)},
  ];
  if (purchase.vehicleType === 'car') {
    limits.push({value: purchase.lengthMm, maximum: SMALL_CAR_MAX_LENGTH_MM});
  }
  if (limits.some(({value, maximum}) => value !== null && value > maximum)) {
    return LARGE_VEHICLE_RATE_PERCENT;
  }
  return limits.some(({value}) => value === null)
    ? null
    : SMALL_VEHICLE_RATE_PERCENT;
}
