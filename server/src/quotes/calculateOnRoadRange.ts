import {calculateLineItems} from './calculateLineItems.js';
import type {OnRoadRange} from './quoteSchemas.js';
import type {ChargeRule, Purchase} from './quoteTypes.js';
import {selectRules} from './selectRules.js';
import {sumAmounts} from './sumAmounts.js';
import {getSmallVehicleMaxCc, SMALL_CAR_MAX_LENGTH_MM} from './vehicleGst.js';

/**
 * The lowest and highest total over every band of each missing measure and, if the
 * state has no road-tax rule, over every state that has one. Null if none has a total.
 */
export function calculateOnRoadRange(
  rules: readonly ChargeRule[],
  purchase: Purchase,
): OnRoadRange | null {
  const hasTaxRule = selectRules(rules, purchase).has('roadTax');
  const stateCodes = hasTaxRule
    ? [purchase.stateCode]
    : [...new Set(rules.flatMap(rule => rule.stateCode ?? []))];
  const totals = listCompletedPurchases(rules, purchase)
    .flatMap(candidate =>
      stateCodes.map(stateCode => ({...candidate, stateCode})),
    )
    .flatMap(
      candidate =>
        sumAmounts(
          calculateLineItems(selectRules(rules, candidate), candidate),
        ) ?? [],
    );

  if (totals.length === 0) {
    return null;
  }
  return {
    min: Math.min(...totals),
    max: Math.max(...totals),
    reason: hasTaxRule ? 'missingSpecs' : 'missingTaxRule',
  };
}

/** Returns copies of `purchase` that together cover every band of its missing measures. */
function listCompletedPurchases(
  rules: readonly ChargeRule[],
  purchase: Purchase,
): Purchase[] {
  const getBounds = (measure: ChargeRule['bandMeasure']): number[] =>
    rules
      .filter(rule => rule.bandMeasure === measure)
      .flatMap(rule => [rule.lowerBound, rule.upperBound])
      .filter(bound => bound !== null);

  if (purchase.fuel === 'electric') {
    return listSampleValues(purchase.motorKw, getBounds('motorKw')).map(
      motorKw => ({...purchase, motorKw}),
    );
  }
  const ccBounds = [...getBounds('engineCc'), getSmallVehicleMaxCc(purchase)];
  return listSampleValues(purchase.engineCc, ccBounds).flatMap(engineCc =>
    listSampleValues(purchase.lengthMm, [SMALL_CAR_MAX_LENGTH_MM]).map(
      lengthMm => ({...purchase, engineCc, lengthMm}),
    ),
  );
}

/** Upper bounds are inclusive, so each bound is a value of the band that it ends. */
function listSampleValues(value: number | null, bounds: number[]): number[] {
  return value === null ? [...new Set(bounds), Number.MAX_VALUE] : [value];
}
