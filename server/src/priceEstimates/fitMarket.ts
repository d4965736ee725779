import {fitSlopes, type Observation} from './fitSlopes.js';
import type {PriceEstimate} from './priceEstimateSchemas.js';
import {calculateSpread, summarizeNeighbors} from './summarizeNeighbors.js';
import {
  applySlopes,
  calculateDistance,
  FEATURE_COUNT,
  getFeatures,
  type VehicleFacts,
} from './vehicleFeatures.js';

const MIN_COMPARABLE_COUNT = 8;
const MAX_NEIGHBOR_COUNT = 30;
const SIGNIFICANT_DIGIT_COUNT = 3;

/** The intercept of a smaller group absorbs most of its variation. */
const MIN_MARKET_GROUP_SIZE = 5;

const MARKET_PRIOR = {
  slopes: new Array<number>(FEATURE_COUNT).fill(0),
  deviation: 0.5,
};

/** How far one model's slopes are expected to be from the market's. */
const MODEL_SLOPE_DEVIATION = 0.06;

export interface Comparable extends VehicleFacts {
  modelId: string;
  sellerId: string;
  price: number;
}

export interface PriceEstimator {
  /** Null if fewer than 8 sellers other than `sellerId` offer the model. */
  estimatePrice(vehicle: VehicleFacts, sellerId?: string): PriceEstimate | null;
}

interface Market {
  createModelEstimator(modelId: string): PriceEstimator;
}

interface SellerObservation extends Observation {
  sellerId: string;
}

/**
 * Learns how each fact changes a price: across all models, then for one model.
 * Of one seller's `comparables` of a model, only the first counts.
 */
export function fitMarket(comparables: Comparable[]): Market {
  const observationsByModel = groupByModel(comparables);
  const marketFit = fitSlopes(
    [...observationsByModel.values()].filter(
      group => group.length >= MIN_MARKET_GROUP_SIZE,
    ),
    MARKET_PRIOR,
  );
  const marketSpread = calculateSpread(marketFit.residuals);
  return {
    createModelEstimator(modelId) {
      const observations = observationsByModel.get(modelId) ?? [];
      const {slopes} = fitSlopes([observations], {
        slopes: marketFit.slopes,
        deviation: MODEL_SLOPE_DEVIATION,
      });
      return createEstimator(observations, slopes, marketSpread);
    },
  };
}

function groupByModel(
  comparables: Comparable[],
): Map<string, SellerObservation[]> {
  const groups = new Map<string, SellerObservation[]>();
  const countedKeys = new Set<string>();
  for (const comparable of comparables) {
    const {modelId, sellerId, price} = comparable;
    const key = `${modelId} ${sellerId}`;
    if (!countedKeys.has(key)) {
      countedKeys.add(key);
      const group = groups.get(modelId) ?? [];
      const features = getFeatures(comparable);
      group.push({sellerId, features, logPrice: Math.log(price)});
      groups.set(modelId, group);
    }
  }
  return groups;
}

function createEstimator(
  observations: SellerObservation[],
  slopes: number[],
  marketSpread: number,
): PriceEstimator {
  return {
    estimatePrice(vehicle, sellerId) {
      const features = getFeatures(vehicle);
      const adjustment = applySlopes(features, slopes);
      const neighbors = observations
        .filter(other => other.sellerId !== sellerId)
        .map(other => ({
          other,
          distance: calculateDistance(features, other.features),
        }))
        .sort((first, second) => first.distance - second.distance)
        .slice(0, MAX_NEIGHBOR_COUNT)
        .map(({other, distance}) => ({
          distance,
          logPrice:
            other.logPrice - applySlopes(other.features, slopes) + adjustment,
        }));
      if (neighbors.length < MIN_COMPARABLE_COUNT) {
        return null;
      }
      const {center, spread} = summarizeNeighbors(neighbors, marketSpread);
      return {
        estimatedPrice: toRoundedPrice(center),
        lowerBound: toRoundedPrice(center - spread),
        upperBound: toRoundedPrice(center + spread),
        comparableCount: neighbors.length,
      };
    },
  };
}

function toRoundedPrice(logPrice: number): number {
  return Math.round(
    Number(Math.exp(logPrice).toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  );
}
