import {eq} from 'drizzle-orm';
import {bookings} from '../../db/schema/bookings.js';
import {models, variants} from '../../db/schema/catalogue.js';
import {listings} from '../../db/schema/listings.js';
import {upsertRows} from '../../db/upsertRows.js';
import {createFieldError} from '../../http/ApiError.js';
import {assertFieldUnused} from '../resources/assertFieldUnused.js';
import {createWriteRoutes} from '../resources/createWriteRoutes.js';
import type {Usage} from '../resources/Resource.js';
import {expectedVersionSchema} from '../staffFieldSchemas.js';
import {variantInputSchema} from './variantInputSchema.js';
import {variantResource} from './variantResource.js';

export const variantWriteRoutes = createWriteRoutes(variantResource, {
  createSchema: variantInputSchema.meta({id: 'CreateVariantRequest'}),
  updateSchema: variantInputSchema
    .extend({expectedVersion: expectedVersionSchema})
    .meta({id: 'UpdateVariantRequest'}),
  getLabel: variant =>
    `${variant.brandName} ${variant.modelName} ${variant.name}`,
  async saveRecord(tx, values, {context, previousItem}) {
    if (previousItem && previousItem.modelId !== values.modelId) {
      await assertFieldUnused(tx, 'modelId', listUsages(values.id));
    }
    const {rowCount} = await tx
      .update(models)
      .set({updatedAt: context.clock.now()})
      .where(eq(models.id, values.modelId));
    if (rowCount === 0) {
      throw createFieldError('modelId', 'NOT_FOUND', 'No model has this id');
    }
    await upsertRows(tx, variants, [values]);
  },
  listUsages,
  uniqueIndex: {
    name: 'variants_name_unique',
    fieldName: 'name',
    message:
      'This model already has a variant with this name, fuel and transmission',
  },
});

function listUsages(id: string): Usage[] {
  return [
    {name: 'bookings', table: bookings, condition: eq(bookings.variantId, id)},
    {name: 'listings', table: listings, condition: eq(listings.variantId, id)},
  ];
}
