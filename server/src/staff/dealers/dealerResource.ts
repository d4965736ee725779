import {arrayContains, asc, eq} from 'drizzle-orm';
import {z} from 'zod';
import {vehicleTypeSchema} from '../../catalogue/catalogueSchemas.js';
import {cities} from '../../db/schema/cities.js';
import {dealers} from '../../db/schema/dealers.js';
import {dealerFields} from '../../dealers/dealerQueries.js';
import {dealerSchema} from '../../dealers/dealerSchemas.js';
import {cityIdSchema, idSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';
import {matchIfSet} from '../resources/sqlFragments.js';
import {booleanParameter} from '../staffFieldSchemas.js';

export const dealerResource = defineResource({
  name: 'dealers',
  singularName: 'Dealer',
  pluralName: 'Dealers',
  table: dealers,
  itemSchema: z
    .object({
      ...dealerSchema.shape,
      cityName: z.string(),
      loginPhone: z.string().nullable(),
      version: z.int(),
    })
    .meta({id: 'StaffDealer'}),
  selectItems: executor =>
    executor
      .select({
        ...dealerFields,
        cityName: cities.name,
        loginPhone: dealers.loginPhone,
        version: dealers.version,
      })
      .from(dealers)
      .innerJoin(cities, eq(cities.id, dealers.city))
      .$dynamic(),
  filterSchema: z.object({
    city: cityIdSchema.optional(),
    brandId: idSchema.optional(),
    vehicleType: vehicleTypeSchema.optional(),
    verified: booleanParameter.optional(),
  }),
  matchFilter: ({city, brandId, vehicleType, verified}) => [
    matchIfSet(dealers.city, city),
    brandId ? arrayContains(dealers.brandIds, [brandId]) : undefined,
    matchIfSet(dealers.vehicleType, vehicleType),
    matchIfSet(dealers.verified, verified),
  ],
  searchColumns: [dealers.name, dealers.addressText, cities.name],
  phoneColumn: dealers.loginPhone,
  sortExpressions: {
    name: dealers.name,
    cityName: cities.name,
    vehicleType: dealers.vehicleType,
    verified: dealers.verified,
  },
  defaultOrder: [asc(dealers.name)],
});
