import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../http/fieldSchemas.js';
import {
  listingDetailSchema,
  listingSummarySchema,
} from '../listings/listingSchemas.js';

export const rejectionReasonSchema = createTextSchema(1, 300).describe(
  'Shown to the seller',
);

export const moderationFlagSchema = z
  .enum(['phoneNumberInDescription', 'unusuallyLowPrice', 'reusedPhoto'])
  .meta({id: 'ModerationFlag'});

export const staffListingSummarySchema = z
  .object({
    ...listingSummarySchema.shape,
    version: z.int(),
    submittedAt: instantSchema,
    rejectionReason: z.string().nullable(),
    sellerId: idSchema,
    sellerName: z.string(),
  })
  .meta({id: 'StaffListingSummary'});

export const staffListingSchema = z
  .object({
    ...listingDetailSchema.shape,
    ...staffListingSummarySchema.shape,
    sellerHistory: z.object({
      isSuspended: z.boolean(),
      listingCount: z.int(),
      reportCount: z.int().describe('Reports that were not dismissed'),
      otherListings: z
        .array(staffListingSummarySchema)
        .describe('The most recent ones'),
    }),
    flags: z.array(moderationFlagSchema),
    reusedPhotos: z.array(
      z.object({url: z.string(), otherSellerPhotoUrl: z.string()}),
    ),
  })
  .meta({id: 'StaffListing'});

export type StaffListingSummary = z.infer<typeof staffListingSummarySchema>;
export type StaffListing = z.infer<typeof staffListingSchema>;
