import {asc, eq} from 'drizzle-orm';
import {z} from 'zod';
import {
  fuelSchema,
  transmissionSchema,
  variantSchema,
} from '../../catalogue/catalogueSchemas.js';
import {variantFields} from '../../catalogue/modelQueries.js';
import {brands, models, variants} from '../../db/schema/catalogue.js';
import {idSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';
import {matchIfSet} from '../resources/sqlFragments.js';

export const variantResource = defineResource({
  name: 'variants',
  singularName: 'Variant',
  pluralName: 'Variants',
  table: variants,
  itemSchema: z
    .object({
      ...variantSchema.shape,
      brandName: z.string(),
      modelName: z.string(),
      version: z.int(),
    })
    .meta({id: 'StaffVariant'}),
  selectItems: executor =>
    executor
      .select({
        ...variantFields,
        brandName: brands.name,
        modelName: models.name,
        version: variants.version,
      })
      .from(variants)
      .innerJoin(models, eq(models.id, variants.modelId))
      .innerJoin(brands, eq(brands.id, models.brandId))
      .$dynamic(),
  filterSchema: z.object({
    brandId: idSchema.optional(),
    modelId: idSchema.optional(),
    fuel: fuelSchema.optional(),
    transmission: transmissionSchema.optional(),
  }),
  matchFilter: filter => [
    matchIfSet(models.brandId, filter.brandId),
    matchIfSet(variants.modelId, filter.modelId),
    matchIfSet(variants.fuel, filter.fuel),
    matchIfSet(variants.transmission, filter.transmission),
  ],
  searchColumns: [brands.name, models.name, variants.name],
  sortExpressions: {
    name: variants.name,
    brandName: brands.name,
    modelName: models.name,
    fuel: variants.fuel,
    transmission: variants.transmission,
    exShowroomPrice: variants.exShowroomPrice,
  },
  defaultOrder: [
    asc(brands.name),
    asc(models.name),
    asc(variants.exShowroomPrice),
  ],
});
