import {z} from 'zod';
import {
  fuelSchema,
  transmissionSchema,
} from '../../catalogue/catalogueSchemas.js';
import {createTextSchema, idSchema} from '../../http/fieldSchemas.js';
import {
  createOptionalSchema,
  nameSchema,
  priceSchema,
} from '../staffFieldSchemas.js';

export const engineCcSchema = z.int().min(40).max(10_000);
export const motorKwSchema = z.number().min(0.1).max(999);
export const lengthMmSchema = z.int().min(1_000).max(10_000);

export const specSchema = z.object({
  label: nameSchema,
  value: createTextSchema(1, 200),
  unit: createTextSchema(0, 20).default(''),
});

export const variantInputSchema = z.object({
  modelId: idSchema,
  name: nameSchema,
  fuel: fuelSchema,
  transmission: transmissionSchema,
  exShowroomPrice: priceSchema,
  engineCc: createOptionalSchema(engineCcSchema),
  motorKw: createOptionalSchema(motorKwSchema),
  lengthMm: createOptionalSchema(lengthMmSchema),
  seatCount: createOptionalSchema(z.int().min(1).max(20)),
  mileageKmpl: createOptionalSchema(z.number().min(1).max(200)),
  rangeKm: createOptionalSchema(z.int().min(1).max(2_000)),
  specs: z
    .record(nameSchema, z.array(specSchema).max(100))
    .default({})
    .describe('By group, in display order'),
});
