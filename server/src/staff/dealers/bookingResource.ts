import {desc, eq, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import {addDays, getIndiaDate} from '../../calendar.js';
import {
  bookings,
  bookingSlot,
  bookingStatus,
} from '../../db/schema/bookings.js';
import {brands, models, variants} from '../../db/schema/catalogue.js';
import {dealers} from '../../db/schema/dealers.js';
import {idSchema, instantSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';
import {
  matchIfSet,
  selectInstant,
  selectMaskedPhone,
} from '../resources/sqlFragments.js';
import {booleanParameter} from '../staffFieldSchemas.js';

const statusSchema = z.enum(bookingStatus.enumValues);

export const bookingResource = defineResource({
  name: 'bookings',
  singularName: 'Booking',
  pluralName: 'Bookings',
  table: bookings,
  itemSchema: z
    .object({
      id: idSchema,
      date: z.iso.date(),
      slot: z.enum(bookingSlot.enumValues),
      status: statusSchema,
      isUnanswered: z.boolean(),
      name: z.string().nullable(),
      maskedPhone: z.string().nullable(),
      brandName: z.string(),
      modelName: z.string(),
      variantName: z.string(),
      dealerId: idSchema,
      dealerName: z.string(),
      dealerPhone: z.string(),
      createdAt: instantSchema,
    })
    .meta({id: 'StaffBooking'}),
  selectItems: (executor, now) =>
    executor
      .select({
        id: bookings.id,
        date: bookings.date,
        slot: bookings.slot,
        status: bookings.status,
        isUnanswered: matchUnansweredBookings(now),
        name: bookings.name,
        maskedPhone: selectMaskedPhone(bookings.phone),
        brandName: brands.name,
        modelName: models.name,
        variantName: variants.name,
        dealerId: bookings.dealerId,
        dealerName: dealers.name,
        dealerPhone: dealers.phone,
        createdAt: selectInstant(bookings.createdAt),
      })
      .from(bookings)
      .innerJoin(variants, eq(variants.id, bookings.variantId))
      .innerJoin(models, eq(models.id, variants.modelId))
      .innerJoin(brands, eq(brands.id, models.brandId))
      .innerJoin(dealers, eq(dealers.id, bookings.dealerId))
      .$dynamic(),
  filterSchema: z.object({
    status: statusSchema.optional(),
    dealerId: idSchema.optional(),
    isUnanswered: booleanParameter.optional(),
  }),
  matchFilter: (filter, now) => [
    matchIfSet(bookings.status, filter.status),
    matchIfSet(bookings.dealerId, filter.dealerId),
    matchIfSet(matchUnansweredBookings(now), filter.isUnanswered),
  ],
  searchColumns: [bookings.name, dealers.name, brands.name, models.name],
  phoneColumn: bookings.phone,
  sortExpressions: {
    date: bookings.date,
    status: bookings.status,
    dealerName: dealers.name,
    createdAt: bookings.createdAt,
  },
  defaultOrder: [desc(bookings.createdAt)],
});

/** Requested a day or more ago, for a date that has not passed. */
export function matchUnansweredBookings(now: Date): SQL<boolean> {
  return sql`(${bookings.status} = 'requested'
    AND ${bookings.createdAt} <= ${addDays(now, -1)}
    AND ${bookings.date} >= ${getIndiaDate(now)})`;
}
