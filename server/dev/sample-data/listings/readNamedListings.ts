import {z} from 'zod';
import {getIndiaYear} from '../../../src/calendar.js';
import {
  contactPreference,
  listingStatus,
} from '../../../src/db/schema/listings.js';
import {
  findModelOrThrow,
  findVariantOrThrow,
} from '../catalogue/readSampleModels.js';
import {createSampleId} from '../createSampleId.js';
import {readJsonFile} from '../dataFiles.js';
import type {SampleUsers} from '../insertUsers.js';
import type {SampleContext} from '../SampleContext.js';
import type {ListingDraft} from './ListingDraft.js';

const listingSchema = z.object({
  slug: z.string(),
  seller: z.string(),
  model: z.string(),
  variant: z.string(),
  ageYears: z.int(),
  kmDriven: z.int(),
  owners: z.int(),
  city: z.string(),
  price: z.int(),
  description: z.string(),
  contactPreference: z.enum(contactPreference.enumValues).optional(),
  status: z.enum(listingStatus.enumValues),
  rejectionReason: z.string().optional(),
  ageDays: z.number(),
  views: z.int(),
  imageKeys: z.array(z.string()),
});

/** The test logins' listings, and those that sample enquiries and reports refer to. */
export function readNamedListings(
  {models, now}: SampleContext,
  users: SampleUsers,
): ListingDraft[] {
  return readJsonFile('listings.json', z.array(listingSchema)).map(
    ({slug, seller, ageYears, ...record}) => {
      const model = findModelOrThrow(models, record.model);
      return {
        ...record,
        id: getListingId(slug),
        sellerId: users.getUser(seller).id,
        model,
        variant: findVariantOrThrow(model, record.variant),
        year: getIndiaYear(now) - ageYears,
      };
    },
  );
}

export function getListingId(slug: string): string {
  return createSampleId(`listing/${slug}`);
}
