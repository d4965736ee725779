/** Makes the median absolute residual equal the standard deviation of normal data. */
const MEDIAN_TO_DEVIATION = 1.48;

/** In log price, so about 3%. It keeps weights finite when all prices are equal. */
const MIN_SCALE = 0.03;

/** Interpolates linearly between the two nearest values. */
export function calculateQuantile(values: number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  const position = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(position)] ?? NaN;
  const upper = sortedValues[Math.ceil(position)] ?? NaN;
  return lower + (upper - lower) * (position % 1);
}

export function calculateWeightedMean<Item>(
  items: Item[],
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number,
): number {
  let weightedSum = 0;
  let weightSum = 0;
  for (const item of items) {
    const weight = getWeight(item);
    weightedSum += weight * getValue(item);
    weightSum += weight;
  }
  return weightedSum / weightSum;
}

/** A standard deviation of log-price `residuals` that outliers do not inflate. */
export function calculateRobustScale(residuals: number[]): number {
  const median = calculateQuantile(residuals.map(Math.abs), 0.5);
  return Math.max(MEDIAN_TO_DEVIATION * median, MIN_SCALE);
}

/** The Student-t weight (3 degrees of freedom): an outlier counts for almost nothing. */
export function calculateRobustWeight(residual: number, scale: number): number {
  return 1 / (scale ** 2 + residual ** 2 / 3);
}
