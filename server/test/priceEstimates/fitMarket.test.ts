import fc from 'fast-check';
import {expect, test} from 'vitest';
import {estimateQueries} from '../../bench/price/estimateQueries.js';
import {measureAccuracy} from '../../bench/price/measureAccuracy.js';
import {
  fitMarket,
  type Comparable,
} from '../../src/priceEstimates/fitMarket.js';
import {getPriceLabel} from '../../src/priceEstimates/getPriceLabel.js';
import {generateBikes} from './generateBikes.js';

const VEHICLE = {
  year: 2021,
  kmDriven: 30_000,
  fuel: 'petrol',
  transmission: 'manual',
  owners: 1,
} as const;

const vehicleFields = {
  year: fc.integer({min: 1980, max: 2026}),
  kmDriven: fc.integer({min: 0, max: 999_999}),
  fuel: fc.constantFrom('petrol', 'diesel', 'cng', 'electric', 'hybrid'),
  transmission: fc.constantFrom('manual', 'automatic'),
  owners: fc.integer({min: 1, max: 5}),
};
const offers = fc.record({
  ...vehicleFields,
  price: fc.integer({min: 5_000, max: 50_000_000}),
});

function estimatePrice(comparables: Comparable[], facts = {}) {
  return fitMarket(comparables)
    .createModelEstimator(
      comparables.filter(({modelId}) => modelId === 'model-0'),
    )
    .estimatePrice({...VEHICLE, ...facts});
}

function createComparables(offerList: object[], sellerId?: string) {
  return offerList.map((offer, index) => ({
    ...VEHICLE,
    price: 100_000,
    modelId: 'model-0',
    sellerId: sellerId ?? `seller-${index}`,
    ...offer,
  }));
}

test.each([
  [7, undefined],
  [8, 8],
])('%i sellers give a comparable count of %s', (sellerCount, expectedCount) => {
  const comparables = generateBikes({listingsPerModel: sellerCount});

  expect(estimatePrice(comparables)?.comparableCount).toBe(expectedCount);
});

test('many listings of one seller count as one comparable', () => {
  const comparables = createComparables(Array(20).fill({}), 'dealer');

  expect(estimatePrice(comparables)).toBeNull();
});

test('one seller moves an estimate from 12 others by under 10%', () => {
  const nearOffers = fc.record({
    price: fc.integer({min: 20_000, max: 300_000}),
  });
  const sellerOffers = fc.array(fc.oneof(offers, nearOffers), {maxLength: 50});
  fc.assert(
    fc.property(fc.string(), sellerOffers, (seed, offerList) => {
      const others = generateBikes({seed});
      const before = estimatePrice(others);
      const after = estimatePrice([
        ...createComparables(offerList, 'dealer'),
        ...others,
      ]);
      return Math.abs(after.estimatedPrice / before.estimatedPrice - 1) < 0.1;
    }),
  );
});

test('the range is finite and holds the estimate for any valid listings', () => {
  fc.assert(
    fc.property(
      fc.array(offers, {minLength: 8, maxLength: 20}),
      fc.record(vehicleFields),
      (offerList, facts) => {
        const estimate = estimatePrice(createComparables(offerList), facts);
        expect(estimate.lowerBound).toBeLessThanOrEqual(
          estimate.estimatedPrice,
        );
        expect(estimate.upperBound).toBeGreaterThanOrEqual(
          estimate.estimatedPrice,
        );
        expect(estimate.upperBound).toBeLessThan(Infinity);
      },
    ),
  );
});

test.each([
  [{fuel: 'diesel'}, 1.2],
  [{fuel: 'diesel'}, 0.8],
  [{transmission: 'automatic'}, 1.15],
  [{owners: 3}, 0.85],
  [{year: 2018}, 0.7],
  [{kmDriven: 120_000}, 0.8],
])(
  'learns from another model that %o multiplies a price by %f',
  (facts, factor) => {
    const ownModel = createComparables(Array(8).fill({}));
    const otherModel = createComparables([
      ...Array(20).fill({price: 500_000}),
      ...Array(20).fill({...facts, price: 500_000 * factor}),
    ]).map(comparable => ({...comparable, modelId: 'other'}));

    const {estimatedPrice} = estimatePrice([...ownModel, ...otherModel], facts);

    expect(estimatedPrice / 100_000).toBeCloseTo(factor, 1);
  },
);

// With the true formula, the median error would be 0.6745 times the noise.
test.each([
  {modelCount: 30, listingsPerModel: 10, noise: 0.08},
  {modelCount: 5, listingsPerModel: 20, noise: 0.2},
  {modelCount: 10, listingsPerModel: 100, noise: 0.15},
])('is accurate and calibrated on synthetic bikes: %o', market => {
  const listingsPerModel = 1_500 / market.modelCount;
  const queries = generateBikes({...market, seed: 'queries', listingsPerModel});

  const accuracy = measureAccuracy(
    estimateQueries(generateBikes(market), queries),
  );

  expect(accuracy.medianError).toBeLessThan(1.25 * 0.6745 * market.noise);
  expect(accuracy.coverage).toBeGreaterThanOrEqual(0.75);
  expect(accuracy.coverage).toBeLessThanOrEqual(0.85);
});

test.each([
  [367_000, 'unusuallyLow'],
  [368_000, 'good'],
  [490_000, 'good'],
  [491_000, 'fair'],
  [590_000, 'fair'],
  [591_000, 'high'],
])(
  'labels %i as %s in a range of 460,000 to 590,000',
  (price, expectedLabel) => {
    const estimate = {
      estimatedPrice: 520_000,
      lowerBound: 460_000,
      upperBound: 590_000,
      comparableCount: 24,
    };

    expect(getPriceLabel(price, estimate)).toBe(expectedLabel);
  },
);
