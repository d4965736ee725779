import {z} from 'zod';
import {createTextSchema, idSchema, MAX_INTEGER} from '../http/fieldSchemas.js';

export const expectedVersionSchema = z
  .int()
  .min(1)
  .max(MAX_INTEGER)
  .describe('The `version` that the editor saw');

export const nameSchema = createTextSchema(1, 80);

export const priceSchema = z.int().min(10_000).max(500_000_000);

/** The year is bounded, because PostgreSQL has no year 0000. */
export const calendarDateSchema = z.iso
  .date()
  .refine(date => date >= '1900', 'Must be in 1900 or later');

export const booleanParameter = z
  .enum(['true', 'false'])
  .transform(text => text === 'true');

/** An absent field is stored as null. */
export function createOptionalSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

/** An absent or blank text is stored as null. */
export function createOptionalTextSchema(maxLength: number) {
  return createOptionalSchema(
    createTextSchema(0, maxLength).transform(text => text || null),
  );
}

/** Drops repeated ids. */
export function createIdListSchema(minCount: number, maxCount: number) {
  return z
    .array(idSchema)
    .min(minCount)
    .max(maxCount)
    .transform(ids => [...new Set(ids)]);
}
