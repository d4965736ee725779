import {eq, sql, type SQL} from 'drizzle-orm';
import type {QueryExecutor} from '../db/database.js';
import {brands, models, photos, variants} from '../db/schema/catalogue.js';
import type {ModelSummary} from './catalogueSchemas.js';

function aggregateVariants<Value>(aggregate: SQL): SQL<Value> {
  return sql`(SELECT ${aggregate} FROM ${variants} WHERE ${variants.modelId} = ${models.id})`;
}

/** An upcoming model shows the editor's expected range; any other, its variants'. */
export const modelPriceMin = sql<
  number | null
>`CASE WHEN ${models.status} = 'upcoming'
  THEN ${models.expectedPriceMin}
  ELSE ${aggregateVariants(sql`min(${variants.exShowroomPrice})`)} END`;

const modelPriceMax = sql<number | null>`CASE WHEN ${models.status} = 'upcoming'
  THEN ${models.expectedPriceMax}
  ELSE ${aggregateVariants(sql`max(${variants.exShowroomPrice})`)} END`;

export const modelCoverUrl = sql<
  string | null
>`(SELECT ${photos.url} FROM ${photos}
  WHERE ${photos.modelId} = ${models.id} ORDER BY ${photos.order} LIMIT 1)`;

/** The editor's rating in tenths, from 0 to 100. */
export const modelRatingKey = sql<number>`round(coalesce(${models.editorRating}, 0) * 10)::bigint`;

/** Orders by viewers in the last 7 days, then by the editor's rating. */
export const modelPopularityKey = sql<number>`(${models.viewerCount}::bigint * 1000 + ${modelRatingKey})`;

/** The fields of a `ModelSummary`, for a query that joins `models` and `brands`. */
export const modelSummaryFields = {
  id: models.id,
  brandId: models.brandId,
  brandName: brands.name,
  name: models.name,
  vehicleType: models.vehicleType,
  bodyType: models.bodyType,
  status: models.status,
  expectedLaunch: models.expectedLaunch,
  priceMin: modelPriceMin,
  priceMax: modelPriceMax,
  editorRating: models.editorRating,
  coverUrl: modelCoverUrl,
  fuels: aggregateVariants<ModelSummary['fuels']>(
    sql`coalesce(array_agg(DISTINCT ${variants.fuel}), '{}')::text[]`,
  ),
  maxMileageKmpl: aggregateVariants<number | null>(
    sql`max(${variants.mileageKmpl}) FILTER (WHERE ${variants.fuel} <> 'cng')`,
  ),
  maxRangeKm: aggregateVariants<number | null>(sql`max(${variants.rangeKm})`),
};

export const variantFields = {
  id: variants.id,
  modelId: variants.modelId,
  name: variants.name,
  fuel: variants.fuel,
  transmission: variants.transmission,
  exShowroomPrice: variants.exShowroomPrice,
  engineCc: variants.engineCc,
  motorKw: variants.motorKw,
  lengthMm: variants.lengthMm,
  seatCount: variants.seatCount,
  mileageKmpl: variants.mileageKmpl,
  rangeKm: variants.rangeKm,
  specs: variants.specs,
};

/** Starts a query for `ModelSummary` rows; add its conditions, order and limit. */
export function selectModelSummaries(executor: QueryExecutor) {
  return executor
    .select(modelSummaryFields)
    .from(models)
    .innerJoin(brands, eq(brands.id, models.brandId));
}
