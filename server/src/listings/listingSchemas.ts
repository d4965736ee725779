import {z} from 'zod';
import {
  fuelSchema,
  transmissionSchema,
  vehicleTypeSchema,
} from '../catalogue/catalogueSchemas.js';
import {contactPreference, listingStatus} from '../db/schema/listings.js';
import {
  cityIdSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../http/fieldSchemas.js';
import {createMediaUrlSchema} from '../media/mediaUrls.js';
import {
  priceEstimateSchema,
  priceLabelSchema,
} from '../priceEstimates/priceEstimateSchemas.js';

export const listingStatusSchema = z
  .enum(listingStatus.enumValues)
  .meta({id: 'ListingStatus'});

export const listingSortSchema = z
  .enum(['newest', 'priceAsc', 'priceDesc', 'kmAsc'])
  .meta({id: 'ListingSort'});

const contactPreferenceSchema = z
  .enum(contactPreference.enumValues)
  .meta({id: 'ContactPreference'});

/** The fields that a seller writes. */
export const listingContentSchema = z.object({
  vehicleType: vehicleTypeSchema,
  brandId: idSchema.nullish(),
  modelId: idSchema.nullish(),
  variantId: idSchema.nullish(),
  customBrandName: createTextSchema(1, 40).nullish(),
  customModelName: createTextSchema(1, 60).nullish(),
  year: z.int().min(1980).describe('At most the current year in India'),
  fuel: fuelSchema,
  transmission: transmissionSchema,
  kmDriven: z.int().min(0).max(999_999),
  owners: z.int().min(1).max(5),
  city: cityIdSchema,
  price: z.int().min(5_000).max(50_000_000),
  description: createTextSchema(0, 1_000).optional(),
  photoUrls: z
    .array(createMediaUrlSchema('listings'))
    .min(1)
    .max(10)
    .refine(urls => new Set(urls).size === urls.length, 'Must not repeat a URL')
    .describe('The first is the cover'),
  contactPreference: contactPreferenceSchema.optional(),
});

export const listingSummarySchema = z
  .object({
    id: idSchema,
    vehicleType: vehicleTypeSchema,
    modelId: idSchema.nullable(),
    brandName: z.string(),
    modelName: z.string(),
    year: z.int(),
    fuel: fuelSchema,
    transmission: transmissionSchema,
    kmDriven: z.int(),
    owners: z.int(),
    city: z.string(),
    price: z.int(),
    /** Only on a live listing with enough comparables. */
    priceLabel: priceLabelSchema.optional(),
    coverUrl: z.string(),
    photoCount: z.int(),
    status: listingStatusSchema,
    postedAt: instantSchema.nullable().describe('Null until first approved'),
  })
  .meta({id: 'ListingSummary'});

export const ownListingSchema = z
  .object({
    ...listingSummarySchema.shape,
    views: z.int(),
    enquiryCount: z.int(),
    rejectionReason: z.string().nullable(),
    createdAt: instantSchema,
    expiresAt: instantSchema.nullable(),
  })
  .meta({id: 'OwnListing'});

export const listingDetailSchema = z
  .object({
    ...ownListingSchema.omit({enquiryCount: true}).shape,
    brandId: idSchema.nullable(),
    variantId: idSchema.nullable(),
    variantName: z.string().nullable(),
    customBrandName: z.string().nullable(),
    customModelName: z.string().nullable(),
    description: z.string(),
    photoUrls: z.array(z.string()),
    contactPreference: contactPreferenceSchema,
    seller: z.object({displayName: z.string(), memberSince: instantSchema}),
    /** Present whenever `priceLabel` is. */
    priceEstimate: priceEstimateSchema.optional(),
    isOwner: z.boolean(),
    shareUrl: z.string(),
  })
  .meta({id: 'ListingDetail'});

export type ListingStatus = z.infer<typeof listingStatusSchema>;
export type ListingContentInput = z.infer<typeof listingContentSchema>;
export type ListingSummary = z.infer<typeof listingSummarySchema>;
export type ListingSort = z.infer<typeof listingSortSchema>;
export type ListingDetail = z.infer<typeof listingDetailSchema>;
