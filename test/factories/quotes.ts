import type {Schemas} from '../../src/api/apiTypes';

export function buildLineItem(
  chargeType: Schemas['QuoteLineItem']['chargeType'],
  amount: number | null,
  values: Partial<Schemas['QuoteLineItem']> = {},
): Schemas['QuoteLineItem'] {
  return {chargeType, amount, rate: null, isApproximate: false, ...values};
}

export function buildQuote(
  values: Partial<Schemas['PriceQuote']> = {},
): Schemas['PriceQuote'] {
  return {
    variantId: 'creta-e',
    city: 'mumbai',
    stateCode: 'MH',
    exShowroom: 1_073_000,
    rto: 128_760,
    insurance: 52_044,
    other: 10_730,
    onRoad: 1_264_534,
    onRoadRange: null,
    checkedOn: '2027-01-10',
    lineItems: [
      buildLineItem('exShowroom', 1_073_000),
      buildLineItem('roadTax', 128_760, {
        rate: {percent: 12, base: 'exShowroomPrice'},
      }),
      buildLineItem('insurance', 52_044, {isApproximate: true}),
      buildLineItem('tcs', 10_730),
    ],
    ...values,
  };
}
