import {
  calculateQuantile,
  calculateRobustScale,
  calculateRobustWeight,
  calculateWeightedMean,
} from './statistics.js';
import {applySlopes} from './vehicleFeatures.js';

const ITERATION_COUNT = 12;

/** Further from its group (about 8 years), one listing could tilt a slope by itself. */
const MAX_LEVERAGE = 2;

export interface Observation {
  features: number[];
  logPrice: number;
}

/** What to expect of the slopes where the observations say little. */
interface Prior {
  slopes: number[];
  deviation: number;
}

interface Point {
  /** Relative to the median of the point's group. */
  features: number[];
  residual: number;
  leverageWeight: number;
  weight: number;
}

/**
 * A robust ridge regression of log price on the features, by coordinate descent.
 * The `groups` share their slopes, and each has its own intercept.
 */
export function fitSlopes(
  groups: Observation[][],
  prior: Prior,
): {slopes: number[]; residuals: number[]} {
  const pointGroups = groups.map(group => createPoints(group, prior.slopes));
  const points = pointGroups.flat();
  let slopes = prior.slopes;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    updateWeights(points);
    pointGroups.forEach(updateIntercept);
    slopes = slopes.map((slope, index) =>
      updateSlope(points, index, slope, prior),
    );
  }
  return {slopes, residuals: points.map(point => point.residual)};
}

function createPoints(group: Observation[], slopes: number[]): Point[] {
  const getMedian = (getValue: (observation: Observation) => number): number =>
    calculateQuantile(group.map(getValue), 0.5);
  const getBaseLogPrice = ({features, logPrice}: Observation): number =>
    logPrice - applySlopes(features, slopes);
  const intercept = getMedian(getBaseLogPrice);
  const medians = slopes.map((_, index) =>
    getMedian(({features}) => features[index] ?? 0),
  );
  return group.map(observation => {
    const features = observation.features.map(
      (value, index) => value - (medians[index] ?? 0),
    );
    return {
      features,
      residual: getBaseLogPrice(observation) - intercept,
      leverageWeight: Math.min(
        (MAX_LEVERAGE / Math.hypot(...features)) ** 4,
        1,
      ),
      weight: 1,
    };
  });
}

function updateWeights(points: Point[]): void {
  const scale = calculateRobustScale(points.map(point => point.residual));
  for (const point of points) {
    point.weight =
      point.leverageWeight * calculateRobustWeight(point.residual, scale);
  }
}

function updateIntercept(group: Point[]): void {
  const step = calculateWeightedMean(
    group,
    point => point.residual,
    point => point.weight,
  );
  for (const point of group) {
    point.residual -= step;
  }
}

/** Returns the best slope at `index` given the others, and updates the residuals. */
function updateSlope(
  points: Point[],
  index: number,
  slope: number,
  prior: Prior,
): number {
  let curvature = 1 / prior.deviation ** 2;
  let gradient = ((prior.slopes[index] ?? 0) - slope) * curvature;
  for (const {features, residual, weight} of points) {
    const value = features[index] ?? 0;
    gradient += weight * value * residual;
    curvature += weight * value ** 2;
  }
  const step = gradient / curvature;
  for (const point of points) {
    point.residual -= step * (point.features[index] ?? 0);
  }
  return slope + step;
}
