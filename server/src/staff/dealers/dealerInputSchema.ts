import {z} from 'zod';
import {vehicleTypeSchema} from '../../catalogue/catalogueSchemas.js';
import {cityIdSchema, createTextSchema} from '../../http/fieldSchemas.js';
import {
  contactPhoneSchema,
  mobilePhoneSchema,
} from '../../http/phoneSchemas.js';
import {
  createIdListSchema,
  createOptionalSchema,
} from '../staffFieldSchemas.js';

export const dealerInputSchema = z.object({
  name: createTextSchema(1, 120),
  brandIds: createIdListSchema(1, 20),
  vehicleType: vehicleTypeSchema,
  lat: createDegreeSchema(6, 38),
  lng: createDegreeSchema(68, 98),
  addressText: createTextSchema(1, 300),
  city: cityIdSchema,
  phone: contactPhoneSchema,
  loginPhone: createOptionalSchema(mobilePhoneSchema),
  hours: createTextSchema(1, 120),
  verified: z.boolean().default(false),
});

/** India's ranges do not overlap, so swapped coordinates are refused. */
function createDegreeSchema(minimum: number, maximum: number): z.ZodNumber {
  const message = `Must be in India, from ${minimum} to ${maximum} degrees`;
  return z.number().min(minimum, message).max(maximum, message);
}
