import type {listings} from '../../../src/db/schema/listings.js';
import type {
  SampleModel,
  SampleVariant,
} from '../catalogue/readSampleModels.js';

type ListingRow = typeof listings.$inferInsert;

/** A listing before its dates, photo URLs and catalogue columns are derived. */
export interface ListingDraft extends Pick<
  ListingRow,
  | 'id'
  | 'sellerId'
  | 'city'
  | 'year'
  | 'kmDriven'
  | 'owners'
  | 'price'
  | 'description'
  | 'contactPreference'
  | 'status'
  | 'rejectionReason'
  | 'views'
> {
  model: SampleModel;
  variant: SampleVariant;
  /** Days since the seller published it. */
  ageDays: number;
  imageKeys: string[];
}
