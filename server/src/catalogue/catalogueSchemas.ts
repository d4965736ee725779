import {z} from 'zod';
import {bodyType, modelStatus} from '../db/schema/catalogue.js';
import {fuel, transmission, vehicleType} from '../db/schema/enums.js';
import {idSchema, instantSchema} from '../http/fieldSchemas.js';

export const vehicleTypeSchema = z
  .enum(vehicleType.enumValues)
  .meta({id: 'VehicleType'});
export const fuelSchema = z.enum(fuel.enumValues).meta({id: 'Fuel'});
export const transmissionSchema = z
  .enum(transmission.enumValues)
  .meta({id: 'Transmission'});
export const bodyTypeSchema = z
  .enum(bodyType.enumValues)
  .meta({id: 'BodyType'});
export const modelStatusSchema = z
  .enum(modelStatus.enumValues)
  .meta({id: 'ModelStatus'});

export const brandSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    vehicleType: vehicleTypeSchema,
    logoUrl: z.string().nullable(),
  })
  .meta({id: 'Brand'});

export const modelSummarySchema = z
  .object({
    id: idSchema,
    brandId: idSchema,
    brandName: z.string(),
    name: z.string(),
    vehicleType: vehicleTypeSchema,
    bodyType: bodyTypeSchema,
    status: modelStatusSchema,
    expectedLaunch: z.iso.date().nullable(),
    priceMin: z.int().nullable(),
    priceMax: z.int().nullable(),
    editorRating: z.number().nullable(),
    coverUrl: z.string().nullable(),
    fuels: z.array(fuelSchema),
    maxMileageKmpl: z.number().nullable(),
    maxRangeKm: z.int().nullable(),
  })
  .meta({id: 'ModelSummary'});

export const variantSchema = z
  .object({
    id: idSchema,
    modelId: idSchema,
    name: z.string(),
    fuel: fuelSchema,
    transmission: transmissionSchema,
    exShowroomPrice: z.int(),
    engineCc: z.int().nullable(),
    motorKw: z.number().nullable(),
    lengthMm: z.int().nullable(),
    seatCount: z.int().nullable(),
    mileageKmpl: z.number().nullable(),
    rangeKm: z.int().nullable(),
    specs: z.record(
      z.string(),
      z.array(
        z.object({label: z.string(), value: z.string(), unit: z.string()}),
      ),
    ),
  })
  .meta({id: 'Variant'});

const colourSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    hex: z.string(),
    photoUrl: z.string().nullable(),
  })
  .meta({id: 'Colour'});

const photoSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    width: z.int(),
    height: z.int(),
    order: z.int(),
    credit: z.string().nullable(),
  })
  .meta({id: 'Photo'});

export const reviewSummarySchema = z
  .object({
    reviewCount: z.int(),
    averageStars: z.number().nullable(),
    starCounts: z.array(z.int()).describe('Review counts for 1 to 5 stars'),
  })
  .meta({id: 'ReviewSummary'});

export const modelDetailSchema = z
  .object({
    ...modelSummarySchema.shape,
    editorVerdict: z.string().nullable(),
    pros: z.array(z.string()),
    cons: z.array(z.string()),
    brochureUrl: z.string().nullable(),
    shareUrl: z.string(),
    updatedAt: instantSchema,
    variants: z.array(variantSchema),
    colours: z.array(colourSchema),
    photos: z.array(photoSchema),
    reviewSummary: reviewSummarySchema,
    similarModels: z.array(modelSummarySchema),
  })
  .meta({id: 'ModelDetail'});

export type ModelSummary = z.infer<typeof modelSummarySchema>;
export type ModelDetail = z.infer<typeof modelDetailSchema>;
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;
