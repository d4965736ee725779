import type {ChargeRule, Purchase} from './quoteTypes.js';

export type SelectedRules = Map<ChargeRule['chargeType'], ChargeRule>;

/**
 * Picks at most one rule for each charge type. A state's rule overrides a national
 * one, and then the later `effectiveFrom` wins. A rule banded on a measure that
 * `purchase` lacks is selected too; `isBandUnknown` identifies it.
 */
export function selectRules(
  rules: readonly ChargeRule[],
  purchase: Purchase,
): SelectedRules {
  const matchingRules = rules
    .filter(rule => isRuleInScope(rule, purchase) && isInBand(rule, purchase))
    .sort(comparePrecedence);
  // A later entry replaces an earlier one with the same key.
  return new Map(matchingRules.map(rule => [rule.chargeType, rule]));
}

export function isBandUnknown(rule: ChargeRule, purchase: Purchase): boolean {
  const isBounded = rule.lowerBound !== null || rule.upperBound !== null;
  return isBounded && purchase[rule.bandMeasure] === null;
}

function isRuleInScope(rule: ChargeRule, purchase: Purchase): boolean {
  const {stateCode, insuranceZone, date} = purchase;
  return (
    rule.vehicleType === purchase.vehicleType &&
    rule.fuels.includes(purchase.fuel) &&
    (rule.stateCode === null || rule.stateCode === stateCode) &&
    (rule.insuranceZone === null || rule.insuranceZone === insuranceZone) &&
    (rule.effectiveFrom === null || rule.effectiveFrom <= date) &&
    (rule.effectiveTo === null || date <= rule.effectiveTo) &&
    (rule.chargeType !== 'hypothecation' || purchase.hasLoan)
  );
}

function isInBand(rule: ChargeRule, purchase: Purchase): boolean {
  const value = purchase[rule.bandMeasure];
  return (
    value === null ||
    (value > (rule.lowerBound ?? -Infinity) &&
      value <= (rule.upperBound ?? Infinity))
  );
}

function comparePrecedence(left: ChargeRule, right: ChargeRule): number {
  return (
    Number(left.stateCode !== null) - Number(right.stateCode !== null) ||
    (left.effectiveFrom ?? '').localeCompare(right.effectiveFrom ?? '')
  );
}
