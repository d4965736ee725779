import type {LineItem} from './quoteSchemas.js';
import type {ChargeRule, Purchase} from './quoteTypes.js';
import {isBandUnknown, type SelectedRules} from './selectRules.js';
import {sumAmounts} from './sumAmounts.js';
import {calculatePreGstPrice} from './vehicleGst.js';

/** A new vehicle is insured for its price less 5% depreciation. */
const INSURED_VALUE_RATIO = 0.95;

/** A charge in these lists has a line only where a rule levies it. */
const RTO_FEE_TYPES = [
  'cess',
  'stateFee',
  'parkingFee',
  'registration',
  'smartCard',
  'numberPlate',
  'hypothecation',
] as const;
const OTHER_FEE_TYPES = ['tcs', 'fastag'] as const;

type Charge = Omit<LineItem, 'chargeType'>;
type RateBases = Partial<Record<ChargeRule['rateBase'], Charge>>;

const UNKNOWN_CHARGE = createExactCharge(null);

/** Returns the lines in display order, each rounded to whole rupees. */
export function calculateLineItems(
  rules: SelectedRules,
  purchase: Purchase,
): LineItem[] {
  const price = createExactCharge(purchase.exShowroomPrice);
  const priceBases = {
    exShowroomPrice: price,
    preGstPrice: createExactCharge(calculatePreGstPrice(purchase)),
    insuredValue: createExactCharge(
      purchase.exShowroomPrice * INSURED_VALUE_RATIO,
    ),
  };
  const roadTax = applyRule(rules.get('roadTax'), purchase, priceBases);
  const calculateFees = (
    feeTypes: typeof RTO_FEE_TYPES | typeof OTHER_FEE_TYPES,
  ): LineItem[] =>
    feeTypes
      .filter(chargeType => rules.has(chargeType))
      .map(chargeType => ({
        chargeType,
        ...applyRule(rules.get(chargeType), purchase, {...priceBases, roadTax}),
      }));

  const lineItems: LineItem[] = [
    {chargeType: 'exShowroom', ...price},
    {chargeType: 'roadTax', ...roadTax},
    ...calculateFees(RTO_FEE_TYPES),
    {
      chargeType: 'insurance',
      ...calculateInsurance(rules, purchase, priceBases),
    },
    ...calculateFees(OTHER_FEE_TYPES),
  ];
  return lineItems.map(item => ({
    ...item,
    amount: item.amount === null ? null : Math.round(item.amount),
  }));
}

function calculateInsurance(
  rules: SelectedRules,
  purchase: Purchase,
  bases: RateBases,
): Charge {
  const premium = addCharges(
    applyRule(rules.get('ownDamage'), purchase, bases),
    applyRule(rules.get('thirdParty'), purchase, bases),
  );
  return addCharges(
    premium,
    applyRule(rules.get('insuranceGst'), purchase, {...bases, premium}),
  );
}

/** The rate applies to the whole base, not only to the part inside the band. */
function applyRule(
  rule: ChargeRule | undefined,
  purchase: Purchase,
  bases: RateBases,
): Charge {
  const base = rule && bases[rule.rateBase];
  if (!rule || !base || base.amount === null || isBandUnknown(rule, purchase)) {
    return UNKNOWN_CHARGE;
  }
  const ratedAmount = (base.amount * rule.ratePercent) / 100;
  const amount = Math.min(
    Math.max(ratedAmount + rule.flatAmount, rule.minAmount ?? 0),
    rule.maxAmount ?? Infinity,
  );
  return {
    amount,
    rate:
      amount > 0 && amount === ratedAmount
        ? {percent: rule.ratePercent, base: rule.rateBase}
        : null,
    isApproximate:
      base.isApproximate ||
      rule.confidence === 'secondHand' ||
      rule.confidence === 'unverified',
  };
}

function addCharges(...charges: Charge[]): Charge {
  return {
    amount: sumAmounts(charges),
    rate: null,
    isApproximate: charges.some(charge => charge.isApproximate),
  };
}

function createExactCharge(amount: number | null): Charge {
  return {amount, rate: null, isApproximate: false};
}
