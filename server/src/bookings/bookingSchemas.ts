import {z} from 'zod';
import {bookingSlot, bookingStatus} from '../db/schema/bookings.js';
import {fuel} from '../db/schema/enums.js';
import {dealerSchema} from '../dealers/dealerSchemas.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../http/fieldSchemas.js';
import {createPageSchema} from '../http/pagination.js';
import {mobilePhoneSchema} from '../http/phoneSchemas.js';

export const bookingStatusSchema = z
  .enum(bookingStatus.enumValues)
  .meta({id: 'BookingStatus'});

const bookingSlotSchema = z
  .enum(bookingSlot.enumValues)
  .meta({id: 'BookingSlot'});

export const bookingSchema = z
  .object({
    id: idSchema,
    status: bookingStatusSchema,
    date: z.iso.date(),
    slot: bookingSlotSchema,
    name: z.string().nullable().describe('Null after an account deletion'),
    phone: z.string().nullable().describe('Null after an account deletion'),
    variantId: idSchema,
    variantName: z.string(),
    fuel: z.enum(fuel.enumValues),
    modelId: idSchema,
    modelName: z.string(),
    brandName: z.string(),
    coverUrl: z.string().nullable(),
    dealerId: idSchema,
    dealer: dealerSchema,
    createdAt: instantSchema,
  })
  .meta({id: 'Booking'});

export type Booking = z.infer<typeof bookingSchema>;

export const bookingPageSchema = createPageSchema(bookingSchema).meta({
  id: 'BookingPage',
});

export const createBookingRequestSchema = z
  .object({
    id: idSchema,
    variantId: idSchema,
    dealerId: idSchema,
    date: z.iso.date().describe('From tomorrow to 30 days ahead, in India'),
    slot: bookingSlotSchema,
    name: createTextSchema(1, 60),
    phone: mobilePhoneSchema,
  })
  .meta({id: 'CreateBookingRequest'});

export type CreateBookingRequest = z.infer<typeof createBookingRequestSchema>;
