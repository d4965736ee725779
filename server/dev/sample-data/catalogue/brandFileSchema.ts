import {z} from 'zod';
import {bodyType, modelStatus} from '../../../src/db/schema/catalogue.js';
import {vehicleType} from '../../../src/db/schema/enums.js';

export const trimSchema = z.enum(['base', 'mid', 'top']);

/** Maps a spec label to its value. */
export const featuresSchema = z.record(z.string(), z.string());

const paintSchema = z.enum([
  'white',
  'silver',
  'black',
  'red',
  'blue',
  'orange',
  'green',
]);

const powertrainSchema = z.discriminatedUnion('fuel', [
  z.object({
    fuel: z.enum(['petrol', 'diesel', 'cng', 'hybrid']),
    engineCc: z.int(),
    powerBhp: z.number(),
    torqueNm: z.number(),
    mileageKmpl: z.number(),
    tankLitres: z.number(),
    gearbox: z.string(),
  }),
  z.object({
    fuel: z.literal('electric'),
    motorKw: z.number(),
    torqueNm: z.number(),
    rangeKm: z.int(),
    batteryKwh: z.number(),
    chargingMinutes: z.int(),
  }),
]);

const variantSchema = z.object({
  name: z.string(),
  price: z.int(),
  /** A key of the model's `powertrains`. */
  powertrain: z.string(),
  trim: trimSchema,
  /** Overrides the model's features. */
  features: featuresSchema.optional(),
});

const modelSchema = z.object({
  name: z.string(),
  bodyType: z.enum(bodyType.enumValues),
  /** A body in photos/artwork/vehicles/. */
  artwork: z.string(),
  status: z.enum(modelStatus.enumValues),
  launchInDays: z.int().optional(),
  /** The years that sample listings of this model may have. */
  firstYear: z.int().optional(),
  lastYear: z.int().optional(),
  editorRating: z.number().optional(),
  viewerCount: z.int(),
  verdict: z.string(),
  pros: z.array(z.string()),
  cons: z.array(z.string()),
  /** Maps a colour's name to the artwork's paint. The first is the cover's. */
  colours: z.record(z.string(), paintSchema),
  dimensions: z.object({
    lengthMm: z.int(),
    widthMm: z.int().optional(),
    heightMm: z.int().optional(),
    wheelbaseMm: z.int(),
    groundClearanceMm: z.int(),
    bootLitres: z.int().optional(),
    seatCount: z.int().optional(),
    seatHeightMm: z.int().optional(),
    kerbWeightKg: z.int().optional(),
  }),
  powertrains: z.record(z.string(), powertrainSchema),
  /** A level in equipment.json, which lists the features of each trim. */
  equipment: z.string(),
  /** Overrides the features of the equipment level. */
  features: featuresSchema.optional(),
  variants: z.array(variantSchema).min(3),
});

export const brandFileSchema = z.object({
  name: z.string(),
  vehicleType: z.enum(vehicleType.enumValues),
  models: z.array(modelSchema),
});

export type BrandRecord = z.infer<typeof brandFileSchema>;
export type ModelRecord = z.infer<typeof modelSchema>;
export type VariantRecord = z.infer<typeof variantSchema>;
export type Powertrain = z.infer<typeof powertrainSchema>;
export type Paint = z.infer<typeof paintSchema>;
