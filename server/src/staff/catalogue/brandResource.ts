import {asc} from 'drizzle-orm';
import {z} from 'zod';
import {
  brandSchema,
  vehicleTypeSchema,
} from '../../catalogue/catalogueSchemas.js';
import {brands} from '../../db/schema/catalogue.js';
import {defineResource} from '../resources/defineResource.js';
import {matchIfSet} from '../resources/sqlFragments.js';

export const brandResource = defineResource({
  name: 'brands',
  singularName: 'Brand',
  pluralName: 'Brands',
  table: brands,
  itemSchema: z
    .object({...brandSchema.shape, version: z.int()})
    .meta({id: 'StaffBrand'}),
  selectItems: executor => executor.select().from(brands).$dynamic(),
  filterSchema: z.object({vehicleType: vehicleTypeSchema.optional()}),
  matchFilter: filter => [matchIfSet(brands.vehicleType, filter.vehicleType)],
  searchColumns: [brands.name],
  sortExpressions: {name: brands.name, vehicleType: brands.vehicleType},
  defaultOrder: [asc(brands.name)],
});
