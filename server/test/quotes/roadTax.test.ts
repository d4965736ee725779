import {describe, expect, test} from 'vitest';
import type {Purchase} from '../../src/quotes/quoteTypes.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {findLine, LAKH, loadQuoteCalculator} from './quoteHelpers.js';

const getQuote = await loadQuoteCalculator(await setUpTestServer());

function getRoadTax(values: Partial<Purchase>) {
  return findLine(getQuote(values), 'roadTax');
}

describe('price slabs include their upper bound', () => {
  test.each([
    ['DL', 'car', 'petrol', [6, 10], [4, 7, 10]],
    ['DL', 'car', 'cng', [6, 10], [4, 7, 10]],
    ['DL', 'car', 'diesel', [6, 10], [5, 8.75, 12.5]],
    ['DL', 'car', 'electric', [30], [0, 10]],
    ['DL', 'bike', 'petrol', [0.25, 0.4, 0.6], [2, 4, 6, 8]],
    ['MH', 'car', 'petrol', [10, 20], [11, 12, 13]],
    ['MH', 'car', 'hybrid', [10, 20], [11, 12, 13]],
    ['MH', 'car', 'diesel', [10, 20], [13, 14, 15]],
    ['MH', 'car', 'cng', [10, 20], [8, 9, 10]],
    ['KA', 'car', 'diesel', [5, 10, 20], [13, 14, 17, 18]],
    ['KA', 'car', 'electric', [10, 25], [5, 8, 10]],
    ['KA', 'bike', 'petrol', [0.5, 1], [10, 12, 18]],
    ['TN', 'car', 'petrol', [5, 10, 20], [12, 13, 18, 20]],
    ['TN', 'bike', 'petrol', [1], [10, 12]],
    ['TS', 'car', 'petrol', [5, 10, 20, 50], [13, 14, 18, 20, 21]],
    ['TS', 'bike', 'petrol', [0.5, 1, 2], [9, 12, 15, 18]],
    ['UP', 'car', 'hybrid', [10], [9, 11]],
    ['UP', 'bike', 'petrol', [0.4], [7, 9]],
    ['HR', 'car', 'petrol', [6, 20], [5, 8, 10]],
    ['HR', 'car', 'cng', [6, 20], [4, 6.4, 8]],
    ['HR', 'bike', 'petrol', [0.75, 2], [4, 6, 8]],
    ['KL', 'car', 'petrol', [5, 10, 15, 20], [10, 13, 15, 17, 22]],
    ['KL', 'car', 'electric', [15, 20], [5, 8, 10]],
    ['KL', 'bike', 'petrol', [1, 2], [13, 15, 21]],
  ] as const)('%s %s %s', (stateCode, vehicleType, fuel, lakhBounds, rates) => {
    const getRate = (exShowroomPrice: number) =>
      getRoadTax({stateCode, vehicleType, fuel, exShowroomPrice})?.rate
        ?.percent ?? 0;

    expect(lakhBounds.map(bound => getRate(bound * LAKH))).toEqual(
      rates.slice(0, -1),
    );
    expect(lakhBounds.map(bound => getRate(bound * LAKH + 1))).toEqual(
      rates.slice(1),
    );
  });
});

describe('engine slabs include their upper bound', () => {
  test.each([
    ['MH', 'bike', 'petrol', [99, 299], [10, 11, 12]],
    ['RJ', 'car', 'cng', [800, 1200], [6, 9, 10]],
    ['RJ', 'car', 'diesel', [800, 1200], [8, 11, 12]],
    ['RJ', 'bike', 'petrol', [200, 500], [8, 13, 15]],
  ] as const)('%s %s %s', (stateCode, vehicleType, fuel, bounds, rates) => {
    const getRate = (engineCc: number) =>
      getRoadTax({stateCode, vehicleType, fuel, engineCc})?.rate?.percent;

    expect(bounds.map(getRate)).toEqual(rates.slice(0, -1));
    expect(bounds.map(bound => getRate(bound + 1))).toEqual(rates.slice(1));
  });
});

test('a slab rate applies to the whole price', () => {
  expect(
    getRoadTax({stateCode: 'TN', exShowroomPrice: 10 * LAKH + 1})?.amount,
  ).toBe(180_000);
});

test('Maharashtra caps the tax at 30 lakh and then reports no rate', () => {
  expect(
    getRoadTax({stateCode: 'MH', exShowroomPrice: 400 * LAKH}),
  ).toMatchObject({amount: 30 * LAKH, rate: null});
});

test('a bike in Maharashtra pays at least 1,500', () => {
  expect(
    getRoadTax({stateCode: 'MH', vehicleType: 'bike', exShowroomPrice: 10_000})
      ?.amount,
  ).toBe(1_500);
});

test.each([
  [900, 40_000],
  [901, 55_000],
  [1490, 55_000],
  [2000, 80_000],
  [2001, 100_000],
])('a %i cc car in West Bengal pays at least %i', (engineCc, minimum) => {
  expect(
    getRoadTax({stateCode: 'WB', engineCc, exShowroomPrice: 3 * LAKH})?.amount,
  ).toBe(minimum);
});

test.each<[Partial<Purchase>, number]>([
  [{engineCc: 1200, lengthMm: 4000}, 18],
  [{engineCc: 1201, lengthMm: 4000}, 40],
  [{engineCc: 1200, lengthMm: 4001}, 40],
  [{engineCc: 1498, lengthMm: null}, 40],
  [{fuel: 'diesel', engineCc: 1500}, 18],
  [{fuel: 'diesel', engineCc: 1501}, 40],
  [{vehicleType: 'bike', engineCc: 350, lengthMm: null}, 18],
  [{vehicleType: 'bike', engineCc: 351}, 40],
])('Gujarat taxes %j on its price before %i percent GST', (values, gstRate) => {
  const exShowroomPrice = LAKH + 1_000 * gstRate;

  expect(
    getRoadTax({stateCode: 'GJ', exShowroomPrice, ...values}),
  ).toMatchObject({amount: 6_000, isApproximate: true});
});

describe.each([
  ['TS', '2026-12-31', '2027-01-01', 140_000],
  ['UP', '2027-10-13', '2027-10-14', 90_000],
  ['TN', '2027-12-31', '2028-01-01', 130_000],
  ['DL', '2030-03-31', '2030-04-01', 70_000],
  ['KA', '2026-03-31', '2026-04-01', 50_000],
])('the electric waiver of %s', (stateCode, endDate, nextDate, amount) => {
  test(`holds on ${endDate}`, () => {
    expect(
      getRoadTax({stateCode, fuel: 'electric', date: endDate})?.amount,
    ).toBe(0);
  });

  test(`is replaced by an approximate tax on ${nextDate}`, () => {
    expect(
      getRoadTax({stateCode, fuel: 'electric', date: nextDate}),
    ).toMatchObject({amount, isApproximate: true});
  });
});

test.each<Partial<Purchase>>([
  {stateCode: 'GJ', fuel: 'electric', date: '2026-04-01'},
  {stateCode: 'HR', fuel: 'electric'},
  {stateCode: 'RJ', fuel: 'electric'},
  {stateCode: 'WB', fuel: 'electric'},
  {stateCode: 'WB', vehicleType: 'bike'},
  {stateCode: 'BR'},
])('%j has no rule in force', values => {
  expect(getQuote(values)).toMatchObject({
    rto: null,
    onRoad: null,
    onRoadRange: {reason: 'missingTaxRule'},
  });
});

test.each<[Partial<Purchase>, number, boolean]>([
  [{stateCode: 'MH'}, 2_200, true],
  [{stateCode: 'KA'}, 15_400, false],
  [{stateCode: 'RJ'}, 11_250, false],
  [{stateCode: 'TS'}, 5_000, false],
  [{stateCode: 'TS', vehicleType: 'bike'}, 2_000, false],
  [{stateCode: 'KL'}, 200, false],
])('%j pays a cess of %i', (values, amount, isApproximate) => {
  expect(findLine(getQuote(values), 'cess')).toMatchObject({
    amount,
    isApproximate,
  });
});

test('a cess on an approximate tax is approximate', () => {
  const quote = getQuote({stateCode: 'RJ', vehicleType: 'bike', engineCc: 349});

  expect(findLine(quote, 'cess')?.isApproximate).toBe(true);
});

test.each([
  [4 * LAKH - 1, 2_000],
  [4 * LAKH, 4_000],
])("Delhi's parking fee on a car of %i is %i", (exShowroomPrice, amount) => {
  expect(findLine(getQuote({exShowroomPrice}), 'parkingFee')?.amount).toBe(
    amount,
  );
});
