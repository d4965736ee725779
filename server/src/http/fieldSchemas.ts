import {z} from 'zod';

/** PostgreSQL rejects NUL in text, and unpaired surrogates in JSON. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

export const MAX_INTEGER = 2_147_483_647;

/** PostgreSQL returns lower case, so ids are compared in lower case. */
export const idSchema = z.guid().toLowerCase().meta({format: 'uuid'});

export const idParamsSchema = z.object({id: idSchema});

export const instantSchema = z.iso.datetime();

export const cityIdSchema = z
  .string()
  .regex(/^[a-z-]{2,60}$/, 'Must be a city id such as navi-mumbai');

/** Every string that comes from a client and reaches PostgreSQL goes through this. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'Must not contain NUL or unpaired surrogates',
    );
}

export function createIntegerParameter(minimum: number, maximum = MAX_INTEGER) {
  return z.coerce.number<number>().int().min(minimum).max(maximum);
}

/** A comma-separated query parameter: `?fuel=petrol,cng`. */
export function createListParameter<Item extends z.ZodType>(
  itemSchema: Item,
  maxCount = 50,
) {
  return z
    .preprocess(
      value => (typeof value === 'string' ? value.split(',') : value),
      z.array(itemSchema).min(1).max(maxCount),
    )
    .meta({param: {style: 'form', explode: false}});
}
