import {asc, eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {
  bodyTypeSchema,
  modelStatusSchema,
  vehicleTypeSchema,
} from '../../catalogue/catalogueSchemas.js';
import {
  modelPriceMin,
  modelSummaryFields,
} from '../../catalogue/modelQueries.js';
import {
  brands,
  colours,
  models,
  photos,
  variants,
} from '../../db/schema/catalogue.js';
import {idSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';
import {matchIfSet, selectInstant} from '../resources/sqlFragments.js';
import {staffModelSchema, type ModelInput} from './modelSchemas.js';

const fields = {
  ...modelSummaryFields,
  expectedPriceMin: models.expectedPriceMin,
  expectedPriceMax: models.expectedPriceMax,
  editorVerdict: models.editorVerdict,
  pros: models.pros,
  cons: models.cons,
  brochureUrl: models.brochureUrl,
  photos: sql<ModelInput['photos']>`to_json(array(
    SELECT json_build_object('url', ${photos.url}, 'width', ${photos.width},
      'height', ${photos.height}, 'credit', ${photos.credit})
    FROM ${photos} WHERE ${photos.modelId} = ${models.id} ORDER BY ${photos.order}))`,
  colours: sql<ModelInput['colours']>`to_json(array(
    SELECT json_build_object('name', ${colours.name}, 'hex', ${colours.hex},
      'photoUrl', ${colours.photoUrl})
    FROM ${colours} WHERE ${colours.modelId} = ${models.id} ORDER BY ${colours.order}))`,
  variantCount: sql<number>`(
    SELECT count(*)::integer FROM ${variants} WHERE ${variants.modelId} = ${models.id})`,
  updatedAt: selectInstant(models.updatedAt),
  version: models.version,
};

export const modelResource = defineResource({
  name: 'models',
  singularName: 'Model',
  pluralName: 'Models',
  table: models,
  itemSchema: staffModelSchema,
  selectItems: executor =>
    executor
      .select(fields)
      .from(models)
      .innerJoin(brands, eq(brands.id, models.brandId))
      .$dynamic(),
  filterSchema: z.object({
    brandId: idSchema.optional(),
    vehicleType: vehicleTypeSchema.optional(),
    bodyType: bodyTypeSchema.optional(),
    status: modelStatusSchema.optional(),
  }),
  matchFilter: filter => [
    matchIfSet(models.brandId, filter.brandId),
    matchIfSet(models.vehicleType, filter.vehicleType),
    matchIfSet(models.bodyType, filter.bodyType),
    matchIfSet(models.status, filter.status),
  ],
  searchColumns: [brands.name, models.name],
  sortExpressions: {
    name: models.name,
    brandName: brands.name,
    vehicleType: models.vehicleType,
    bodyType: models.bodyType,
    status: models.status,
    priceMin: modelPriceMin,
    editorRating: models.editorRating,
    updatedAt: models.updatedAt,
  },
  defaultOrder: [asc(brands.name), asc(models.name)],
});
