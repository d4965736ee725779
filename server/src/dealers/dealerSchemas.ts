import {z} from 'zod';
import {vehicleTypeSchema} from '../catalogue/catalogueSchemas.js';
import {idSchema} from '../http/fieldSchemas.js';

export const dealerSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    brandIds: z.array(idSchema),
    brandNames: z.array(z.string()),
    vehicleType: vehicleTypeSchema,
    lat: z.number(),
    lng: z.number(),
    addressText: z.string(),
    city: z.string(),
    phone: z.string(),
    hours: z.string(),
    verified: z.boolean(),
  })
  .meta({id: 'Dealer'});

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

const numberListSchema = z
  .string()
  .max(120)
  .transform(text =>
    text.split(',').map(part => (part.trim() === '' ? NaN : Number(part))),
  );

export const positionParameter = numberListSchema
  .pipe(z.tuple([latitudeSchema, longitudeSchema]))
  .transform(([lat, lng]) => ({lat, lng}));

const boundingBoxParameter = numberListSchema
  .pipe(
    z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]),
  )
  .transform(([west, south, east, north]) => ({west, south, east, north}))
  .refine(
    ({west, south, east, north}) => west <= east && south <= north,
    'west must not exceed east, and south must not exceed north',
  );

export const dealerFilterSchema = z.object({
  brandId: idSchema.optional(),
  vehicleType: vehicleTypeSchema.optional(),
  bbox: boundingBoxParameter
    .optional()
    .describe('A bounding box in degrees: `west,south,east,north`'),
});

export type DealerFilter = z.infer<typeof dealerFilterSchema>;
