import {z} from 'zod';
import {
  bodyTypeSchema,
  modelStatusSchema,
  modelSummarySchema,
} from '../../catalogue/catalogueSchemas.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/fieldSchemas.js';
import {createMediaUrlSchema} from '../../media/mediaUrls.js';
import {
  calendarDateSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  nameSchema,
  priceSchema,
} from '../staffFieldSchemas.js';

const photoUrlSchema = createMediaUrlSchema('editorial');
const pixelCountSchema = z.int().min(1).max(10_000);
const pointListSchema = z.array(createTextSchema(1, 200)).max(10).default([]);

export const modelInputSchema = z.object({
  brandId: idSchema.describe('Also decides the vehicle type'),
  name: nameSchema,
  bodyType: bodyTypeSchema,
  status: modelStatusSchema,
  expectedLaunch: createOptionalSchema(calendarDateSchema),
  expectedPriceMin: createOptionalSchema(priceSchema),
  expectedPriceMax: createOptionalSchema(priceSchema),
  editorRating: createOptionalSchema(z.number().min(0).max(10)),
  editorVerdict: createOptionalTextSchema(2_000),
  pros: pointListSchema,
  cons: pointListSchema,
  brochureUrl: createOptionalSchema(createMediaUrlSchema('brochures')),
  photos: z
    .array(
      z.object({
        url: photoUrlSchema,
        width: pixelCountSchema,
        height: pixelCountSchema,
        credit: createOptionalTextSchema(200),
      }),
    )
    .max(60)
    .default([])
    .describe('In display order; the first is the cover'),
  colours: z
    .array(
      z.object({
        name: nameSchema,
        hex: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Must be #RRGGBB'),
        photoUrl: createOptionalSchema(photoUrlSchema),
      }),
    )
    .max(30)
    .default([]),
});

export const staffModelSchema = z
  .object({
    ...modelSummarySchema.shape,
    expectedPriceMin: z.int().nullable(),
    expectedPriceMax: z.int().nullable(),
    editorVerdict: z.string().nullable(),
    pros: z.array(z.string()),
    cons: z.array(z.string()),
    brochureUrl: z.string().nullable(),
    photos: z.array(
      z.object({
        url: z.string(),
        width: z.int(),
        height: z.int(),
        credit: z.string().nullable(),
      }),
    ),
    colours: z.array(
      z.object({
        name: z.string(),
        hex: z.string(),
        photoUrl: z.string().nullable(),
      }),
    ),
    variantCount: z.int(),
    updatedAt: instantSchema,
    version: z.int(),
  })
  .meta({id: 'StaffModel'});

export type ModelInput = z.infer<typeof modelInputSchema>;
