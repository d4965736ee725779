import type {ChargeRuleInput} from './chargeRuleInputSchema.js';

/**
 * True if some purchase matches both rules and neither takes precedence. A quote
 * prefers a state's rule to a national one, and then the later `effectiveFrom`.
 */
export function areRulesAmbiguous(
  left: ChargeRuleInput,
  right: ChargeRuleInput,
): boolean {
  return (
    left.chargeType === right.chargeType &&
    left.vehicleType === right.vehicleType &&
    left.stateCode === right.stateCode &&
    left.effectiveFrom === right.effectiveFrom &&
    left.fuels.some(fuel => right.fuels.includes(fuel)) &&
    (left.insuranceZone === null ||
      right.insuranceZone === null ||
      left.insuranceZone === right.insuranceZone) &&
    doBandsOverlap(left, right)
  );
}

/** Bands of different measures overlap, since one vehicle can fall in both. */
function doBandsOverlap(
  left: ChargeRuleInput,
  right: ChargeRuleInput,
): boolean {
  return (
    left.bandMeasure !== right.bandMeasure ||
    Math.max(left.lowerBound ?? -Infinity, right.lowerBound ?? -Infinity) <
      Math.min(left.upperBound ?? Infinity, right.upperBound ?? Infinity)
  );
}
