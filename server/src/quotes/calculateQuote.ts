import {calculateLineItems} from './calculateLineItems.js';
import {calculateOnRoadRange} from './calculateOnRoadRange.js';
import type {LineItem, PriceQuote} from './quoteSchemas.js';
import type {ChargeRule, Purchase} from './quoteTypes.js';
import {selectRules} from './selectRules.js';
import {sumAmounts} from './sumAmounts.js';

type Subtotal = 'exShowroom' | 'rto' | 'insurance' | 'other';

const SUBTOTALS: Record<LineItem['chargeType'], Subtotal> = {
  exShowroom: 'exShowroom',
  roadTax: 'rto',
  cess: 'rto',
  stateFee: 'rto',
  parkingFee: 'rto',
  registration: 'rto',
  smartCard: 'rto',
  numberPlate: 'rto',
  hypothecation: 'rto',
  insurance: 'insurance',
  tcs: 'other',
  fastag: 'other',
};

/** Prices `purchase` under `rules`. It reads neither the clock nor the database. */
export function calculateQuote(
  rules: readonly ChargeRule[],
  purchase: Purchase,
): Omit<PriceQuote, 'variantId' | 'city' | 'stateCode'> {
  const selectedRules = selectRules(rules, purchase);
  const lineItems = calculateLineItems(selectedRules, purchase);
  const getSubtotal = (subtotal: Subtotal): number | null =>
    sumAmounts(
      lineItems.filter(({chargeType}) => SUBTOTALS[chargeType] === subtotal),
    );
  const onRoad = sumAmounts(lineItems);
  const checkDates = [...selectedRules.values()].map(rule => rule.checkedOn);

  return {
    exShowroom: purchase.exShowroomPrice,
    rto: getSubtotal('rto'),
    insurance: getSubtotal('insurance'),
    other: getSubtotal('other'),
    onRoad,
    onRoadRange: onRoad === null ? calculateOnRoadRange(rules, purchase) : null,
    lineItems,
    checkedOn: checkDates.sort()[0] ?? null,
  };
}
