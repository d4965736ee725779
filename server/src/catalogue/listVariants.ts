import {eq, inArray} from 'drizzle-orm';
import {z} from 'zod';
import {brands, models, variants} from '../db/schema/catalogue.js';
import {defineRoute} from '../http/defineRoute.js';
import {createListParameter, idSchema} from '../http/fieldSchemas.js';
import {modelSummarySchema, variantSchema} from './catalogueSchemas.js';
import {modelSummaryFields, variantFields} from './modelQueries.js';

const variantWithModelSchema = z
  .object({...variantSchema.shape, model: modelSummarySchema})
  .meta({id: 'VariantWithModel'});

export const listVariants = defineRoute({
  operationId: 'listVariants',
  summary:
    'Variants with their models, in the order of `ids`; unknown ids are omitted',
  method: 'get',
  path: '/variants',
  access: 'public',
  query: z.object({ids: createListParameter(idSchema, 10)}),
  response: z.object({
    items: z.array(variantWithModelSchema),
    nextCursor: z.null(),
  }),
  async handler({context, query}) {
    const rows = await context.db
      .select({...variantFields, model: modelSummaryFields})
      .from(variants)
      .innerJoin(models, eq(models.id, variants.modelId))
      .innerJoin(brands, eq(brands.id, models.brandId))
      .where(inArray(variants.id, query.ids));
    const items = query.ids.flatMap(id => rows.filter(row => row.id === id));
    return {items, nextCursor: null};
  },
});
