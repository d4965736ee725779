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

export interface Market {
  /** How many of the comparables informed the fit. */
  observationCount: number;
  /** `modelComparables` are of one model, and need not be among the market's. */
  createModelEstimator(modelComparables: Comparable[]): PriceEstimator;
}

interface SellerObservation extends Observation {
  sellerId: string;
}

/**
 * Learns how each fact changes a price: across all models, then for one model.
 * Of one seller's `comparables` of a model, only the first counts.
 */
export function fitMarket(comparables: Comparable[]): Market {
  const {slopes: marketSlopes, residuals} = fitSlopes(
    groupByModel(comparables)
      .map(createObservations)
      .filter(group => group.length >= MIN_MARKET_GROUP_SIZE),
    MARKET_PRIOR,
  );
  const marketSpread = calculateSpread(residuals);
  return {
    observationCount: residuals.length,
    createModelEstimator(modelComparables) {
      const observations = createObservations(modelComparables);
      const {slopes} = fitSlopes([observations], {
        slopes: marketSlopes,
        deviation: MODEL_SLOPE_DEVIATION,
      });
      return createEstimator(observations, slopes, marketSpread);
    },
  };
}

function groupByModel(comparables: Comparable[]): Comparable[][] {
  const groups = new Map<string, Comparable[]>();
  for (const comparable of comparables) {
    const group = groups.get(comparable.modelId) ?? [];
    group.push(comparable);
    groups.set(comparable.modelId, group);
  }
  return [...groups.values()];
}

function createObservations(comparables: Comparable[]): SellerObservation[] {
  const observations = new Map<string, SellerObservation>();
  for (const comparable of comparables) {
    const {sellerId, price} = comparable;
    if (!observations.has(sellerId)) {
      const features = getFeatures(comparable);
      observations.set(sellerId, {
        sellerId,
        features,
        logPrice: Math.log(price),
      });
    }
  }
  return [...observations.values()];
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
