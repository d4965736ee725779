import {arrayContains, eq} from 'drizzle-orm';
import {z} from 'zod';
import {vehicleTypeSchema} from '../../catalogue/catalogueSchemas.js';
import {brands, models} from '../../db/schema/catalogue.js';
import {dealers} from '../../db/schema/dealers.js';
import {listings} from '../../db/schema/listings.js';
import {upsertRows} from '../../db/upsertRows.js';
import {createMediaUrlSchema} from '../../media/mediaUrls.js';
import {assertMediaStored} from '../media/assertMediaStored.js';
import {assertFieldUnused} from '../resources/assertFieldUnused.js';
import {createWriteRoutes} from '../resources/createWriteRoutes.js';
import type {Usage} from '../resources/Resource.js';
import {
  createOptionalSchema,
  expectedVersionSchema,
  nameSchema,
} from '../staffFieldSchemas.js';
import {brandResource} from './brandResource.js';

const inputSchema = z.object({
  name: nameSchema,
  vehicleType: vehicleTypeSchema,
  logoUrl: createOptionalSchema(createMediaUrlSchema('editorial')),
});

export const brandWriteRoutes = createWriteRoutes(brandResource, {
  createSchema: inputSchema.meta({id: 'CreateBrandRequest'}),
  updateSchema: inputSchema
    .extend({expectedVersion: expectedVersionSchema})
    .meta({id: 'UpdateBrandRequest'}),
  getLabel: brand => brand.name,
  async prepareInput(context, input) {
    await assertMediaStored(context, 'logoUrl', [input.logoUrl]);
    return input;
  },
  async saveRecord(tx, values, {previousItem}) {
    if (previousItem && previousItem.vehicleType !== values.vehicleType) {
      await assertFieldUnused(tx, 'vehicleType', listUsages(values.id));
    }
    await upsertRows(tx, brands, [values]);
  },
  listUsages,
  uniqueIndex: {
    name: 'brands_name_unique',
    fieldName: 'name',
    message: 'A brand of this vehicle type already has this name',
  },
});

function listUsages(id: string): Usage[] {
  return [
    {name: 'models', table: models, condition: eq(models.brandId, id)},
    {
      name: 'dealers',
      table: dealers,
      condition: arrayContains(dealers.brandIds, [id]),
    },
    {name: 'listings', table: listings, condition: eq(listings.brandId, id)},
  ];
}
