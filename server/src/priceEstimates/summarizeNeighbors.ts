import {
  calculateQuantile,
  calculateRobustScale,
  calculateRobustWeight,
  calculateWeightedMean,
} from './statistics.js';

const RANGE_COVERAGE = 0.8;
const ITERATION_COUNT = 4;
const DISTANCE_EXPONENT = 1.5;

/** So many of the nearest count as equally near, lest one exact match decide alone. */
const EQUAL_NEIGHBOR_COUNT = 5;

/** The market's spread counts for as much as this many neighbors. */
const MARKET_SPREAD_WEIGHT = 10;

/** A center that is fitted to few neighbors understates their spread. */
const SMALL_SAMPLE_CORRECTION = 1.5;

/** Added uncertainty for each unit of distance to the nearest neighbor. */
const EXTRAPOLATION_SPREAD = 0.02;

const MIN_SPREAD = 0.03;

export interface Neighbor {
  distance: number;
  /** Adjusted to the year, km and other facts of the vehicle being estimated. */
  logPrice: number;
}

/** The expected log price and the range's half-width, from `neighbors` nearest first. */
export function summarizeNeighbors(
  neighbors: Neighbor[],
  marketSpread: number,
): {center: number; spread: number} {
  const center = calculateCenter(neighbors);
  const neighborCount = neighbors.length;
  const localSpread = calculateSpread(
    neighbors.map(neighbor => neighbor.logPrice - center),
  );
  const pooledSpread =
    (neighborCount * localSpread + MARKET_SPREAD_WEIGHT * marketSpread) /
    (neighborCount + MARKET_SPREAD_WEIGHT);
  const spread = Math.hypot(
    pooledSpread * (1 + SMALL_SAMPLE_CORRECTION / neighborCount),
    EXTRAPOLATION_SPREAD * (neighbors[0]?.distance ?? 0),
  );
  return {center, spread: Math.max(spread, MIN_SPREAD)};
}

/** The half-width of the range that holds `RANGE_COVERAGE` of `residuals`. */
export function calculateSpread(residuals: number[]): number {
  return calculateQuantile(residuals.map(Math.abs), RANGE_COVERAGE);
}

/** Starts at the median, then favors near neighbors and discounts outliers. */
function calculateCenter(neighbors: Neighbor[]): number {
  const logPrices = neighbors.map(neighbor => neighbor.logPrice);
  let center = calculateQuantile(logPrices, 0.5);
  const scale = calculateRobustScale(logPrices.map(value => value - center));
  const minDistance = neighbors[EQUAL_NEIGHBOR_COUNT - 1]?.distance ?? 0;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    center = calculateWeightedMean(
      neighbors,
      neighbor => neighbor.logPrice,
      ({logPrice, distance}) =>
        calculateRobustWeight(logPrice - center, scale) /
        (1 + Math.max(distance, minDistance)) ** DISTANCE_EXPONENT,
    );
  }
  return center;
}
