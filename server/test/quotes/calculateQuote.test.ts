import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fuel} from '../../src/db/schema/enums.js';
import type {Purchase} from '../../src/quotes/quoteTypes.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {findLine, LAKH, loadQuoteCalculator} from './quoteHelpers.js';

const getQuote = await loadQuoteCalculator(await setUpTestServer());

const COVERED_STATE_CODES = 'DL MH KA TN TS GJ UP HR KL RJ WB'.split(' ');

const purchaseArbitrary = fc.record({
  vehicleType: fc.constantFrom('car', 'bike'),
  fuel: fc.constantFrom(...fuel.enumValues),
  exShowroomPrice: fc.integer({min: 10_000, max: 500 * LAKH}),
  engineCc: fc.integer({min: 50, max: 3_000}),
  motorKw: fc.integer({min: 1, max: 100}),
  lengthMm: fc.integer({min: 3_000, max: 5_000}),
  stateCode: fc.constantFrom(...COVERED_STATE_CODES),
  insuranceZone: fc.constantFrom('A', 'B'),
  hasLoan: fc.boolean(),
});
const pricedPurchaseArbitrary = purchaseArbitrary.filter(
  purchase => getQuote(purchase).onRoad !== null,
);

test('the four subtotals sum to the on-road price', () => {
  fc.assert(
    fc.property(pricedPurchaseArbitrary, purchase => {
      const {exShowroom, rto, insurance, other, onRoad} = getQuote(purchase);

      expect(exShowroom + rto! + insurance! + other!).toBe(onRoad);
    }),
  );
});

test('the lines are whole rupees that sum to the on-road price', () => {
  fc.assert(
    fc.property(pricedPurchaseArbitrary, purchase => {
      const {lineItems, onRoad} = getQuote(purchase);
      const amounts = lineItems.map(item => item.amount!);

      expect(amounts.every(Number.isInteger)).toBe(true);
      expect(amounts.reduce((sum, amount) => sum + amount)).toBe(onRoad);
    }),
  );
});

test('a quote has either a total or a range', () => {
  fc.assert(
    fc.property(purchaseArbitrary, purchase => {
      const {onRoad, onRoadRange} = getQuote(purchase);

      expect(onRoad === null).toBe(onRoadRange !== null);
    }),
  );
});

test('a state without a rule gets the range of the states with one', () => {
  fc.assert(
    fc.property(purchaseArbitrary, purchase => {
      const totals = COVERED_STATE_CODES.flatMap(
        stateCode => getQuote({...purchase, stateCode}).onRoad ?? [],
      );

      expect(getQuote({...purchase, stateCode: 'BR'}).onRoadRange).toEqual({
        min: Math.min(...totals),
        max: Math.max(...totals),
        reason: 'missingTaxRule',
      });
    }),
  );
});

test('the range for missing specifications contains the true total', () => {
  fc.assert(
    fc.property(pricedPurchaseArbitrary, purchase => {
      const {onRoad} = getQuote(purchase);
      const missingSpecs = {engineCc: null, motorKw: null, lengthMm: null};
      const {onRoadRange} = getQuote({...purchase, ...missingSpecs});

      expect(onRoad).toBeGreaterThanOrEqual(onRoadRange!.min);
      expect(onRoad).toBeLessThanOrEqual(onRoadRange!.max);
    }),
  );
});

test('a missing engine size nulls only the lines that need it', () => {
  expect(getQuote({engineCc: null})).toMatchObject({
    rto: 75_260,
    insurance: null,
    onRoad: null,
    onRoadRange: {reason: 'missingSpecs'},
  });
});

test('a missing length nulls a tax on the pre-GST price', () => {
  expect(getQuote({stateCode: 'GJ', lengthMm: null})).toMatchObject({
    rto: null,
    onRoadRange: {reason: 'missingSpecs'},
  });
});

test.each([
  [10 * LAKH, 0],
  [10 * LAKH + 1, 10_000],
])('TCS on a price of %i is %i', (exShowroomPrice, amount) => {
  expect(findLine(getQuote({exShowroomPrice}), 'tcs')?.amount).toBe(amount);
});

test.each<[Partial<Purchase>, number, number]>([
  [{engineCc: 1000}, 3.127, 6_521],
  [{engineCc: 1500}, 3.283, 10_640],
  [{engineCc: 1501}, 3.44, 24_596],
  [{engineCc: 1500, insuranceZone: 'B'}, 3.191, 10_640],
  [{engineCc: 1500, fuel: 'hybrid'}, 3.283, 9_842],
  [{fuel: 'electric', motorKw: 30}, 3.127, 5_543],
  [{fuel: 'electric', motorKw: 65.5}, 3.44, 20_907],
  [{vehicleType: 'bike', engineCc: 75}, 1.708, 2_901],
  [{vehicleType: 'bike', engineCc: 350}, 1.793, 7_365],
  [{vehicleType: 'bike', engineCc: 351, insuranceZone: 'B'}, 1.844, 15_117],
  [{vehicleType: 'bike', fuel: 'electric', motorKw: 7}, 1.708, 3_273],
  [{vehicleType: 'bike', fuel: 'electric', motorKw: 16}, 1.793, 6_260],
])(
  '%j is insured at %f percent plus %i, with GST',
  (values, rate, thirdPartyPremium) => {
    const premium = (0.95 * 10 * LAKH * rate) / 100 + thirdPartyPremium;

    expect(getQuote(values).insurance).toBeCloseTo(premium * 1.18, -0.1);
  },
);

const PUNCH_EV = {fuel: 'electric', date: '2026-03-11'} as const;
const CARENS_CNG = {fuel: 'cng', engineCc: 1497} as const;
const SHINE = {vehicleType: 'bike', engineCc: 124} as const;

test.each<[string, Partial<Purchase>, number, number, number]>([
  ['Punch EV in Delhi', PUNCH_EV, 969_000, 0, 0],
  ['Carens CNG in Delhi', CARENS_CNG, 1_177_059, 117_705, 11_770],
  ['Shine in Delhi', SHINE, 78_789, 6_303, 0],
  ['Nexon in Delhi', {}, 999_900, 69_993, 0],
  ['Exter in Navi Mumbai', {stateCode: 'MH'}, 599_900, 65_989, 0],
  ['Curvv in Budhana', {stateCode: 'UP'}, 965_690, 86_912, 0],
])(
  'matches the published taxes of a %s within a rupee',
  (_name, values, exShowroomPrice, roadTax, tcs) => {
    const quote = getQuote({...values, exShowroomPrice});
    const roadTaxError = findLine(quote, 'roadTax')!.amount! - roadTax;
    const tcsError = findLine(quote, 'tcs')!.amount! - tcs;

    expect(Math.abs(roadTaxError)).toBeLessThanOrEqual(1);
    expect(Math.abs(tcsError)).toBeLessThanOrEqual(1);
  },
);

test.each<[string, Partial<Purchase>, number, number]>([
  ['Punch EV', PUNCH_EV, 969_000, 45_534],
  ['Carens CNG', CARENS_CNG, 1_177_059, 56_073],
  ['Shine', SHINE, 78_789, 6_222],
])(
  'matches the published premium of a %s within 3 percent',
  (_name, values, exShowroomPrice, premium) => {
    const {insurance} = getQuote({...values, exShowroomPrice});

    expect(Math.abs(insurance! / premium - 1)).toBeLessThan(0.03);
  },
);
