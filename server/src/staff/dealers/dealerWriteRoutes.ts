import {and, eq, inArray} from 'drizzle-orm';
import {findCityOrThrow} from '../../cities/findCityOrThrow.js';
import {bookings} from '../../db/schema/bookings.js';
import {brands} from '../../db/schema/catalogue.js';
import {dealers} from '../../db/schema/dealers.js';
import {enquiries} from '../../db/schema/enquiries.js';
import {upsertRows} from '../../db/upsertRows.js';
import {createFieldError} from '../../http/ApiError.js';
import {createWriteRoutes} from '../resources/createWriteRoutes.js';
import {expectedVersionSchema} from '../staffFieldSchemas.js';
import {dealerInputSchema} from './dealerInputSchema.js';
import {dealerResource} from './dealerResource.js';

export const dealerWriteRoutes = createWriteRoutes(dealerResource, {
  createSchema: dealerInputSchema.meta({id: 'CreateDealerRequest'}),
  updateSchema: dealerInputSchema
    .extend({expectedVersion: expectedVersionSchema})
    .meta({id: 'UpdateDealerRequest'}),
  getLabel: dealer => `${dealer.name}, ${dealer.cityName}`,
  async saveRecord(tx, values) {
    const {city, brandIds, vehicleType} = values;
    await findCityOrThrow(tx, city);
    const brandCount = await tx.$count(
      brands,
      and(inArray(brands.id, brandIds), eq(brands.vehicleType, vehicleType)),
    );
    if (brandCount < brandIds.length) {
      throw createFieldError(
        'brandIds',
        'NOT_FOUND',
        `Each must be a ${vehicleType} brand`,
      );
    }
    await upsertRows(tx, dealers, [values]);
  },
  listUsages: id => [
    {name: 'bookings', table: bookings, condition: eq(bookings.dealerId, id)},
    {
      name: 'enquiries',
      table: enquiries,
      condition: eq(enquiries.dealerId, id),
    },
  ],
  uniqueIndex: {
    name: 'dealers_name_unique',
    fieldName: 'name',
    message: 'This city already has a dealer with this name',
  },
});
