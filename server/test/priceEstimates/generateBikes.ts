import {createRandom} from '../../dev/sample-data/createRandom.js';
import type {Comparable} from '../../src/priceEstimates/fitMarket.js';

/**
 * A synthetic market. Each model has its own new price and depreciation, whatever the
 * `seed`; `noise` is the standard deviation of log price that no fact explains.
 */
export function generateBikes({
  seed = 'comparables',
  modelCount = 1,
  listingsPerModel = 12,
  noise = 0.08,
}): Comparable[] {
  const random = createRandom(seed);
  const nextNormal = () =>
    Math.sqrt(-2 * Math.log(1 - random.nextFloat(0, 1))) *
    Math.cos(random.nextFloat(0, 2 * Math.PI));

  return Array.from({length: modelCount * listingsPerModel}, (_, index) => {
    const modelId = `model-${index % modelCount}`;
    const modelRandom = createRandom(modelId);
    const newPrice = modelRandom.nextFloat(70_000, 250_000);
    const retention = modelRandom.nextFloat(0.87, 0.93);
    const ageYears = random.nextInteger(1, 10);
    const kmDriven = Math.round(ageYears * random.nextFloat(3_000, 10_000));
    const owners = random.nextInteger(1, Math.ceil(ageYears / 4));
    return {
      modelId,
      sellerId: `${seed}-${index}`,
      year: 2026 - ageYears,
      kmDriven,
      fuel: 'petrol',
      transmission: 'manual',
      owners,
      price:
        newPrice *
        retention ** ageYears *
        0.94 ** (owners - 1) *
        Math.exp(noise * nextNormal() - kmDriven / 400_000),
    };
  });
}
