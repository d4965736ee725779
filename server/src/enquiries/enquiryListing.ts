import {listings} from '../db/schema/listings.js';
import {getListingStatus} from '../listings/listingLifecycle.js';
import {
  formatListingTitle,
  listingSummaryFields,
  type ListingSummaryRow,
} from '../listings/listingQueries.js';
import type {EnquiryListing, EnquirySide} from './enquirySchemas.js';

export const enquiryListingFields = {
  ...listingSummaryFields,
  sellerId: listings.sellerId,
  approvedAt: listings.approvedAt,
  contactPreference: listings.contactPreference,
};

/** A buyer keeps the enquiry during moderation, but sees nothing that is unmoderated. */
export function toEnquiryListing(
  row: ListingSummaryRow & {approvedAt: Date | null},
  side: EnquirySide,
  now: Date,
): EnquiryListing {
  const {id, price, coverUrl} = row;
  const title = formatListingTitle(row);
  const status = getListingStatus(row, now);
  if (side === 'seller' || row.approvedAt) {
    return {id, status, title, price, coverUrl};
  }
  return {
    id,
    status: status === 'sold' ? 'sold' : 'pending',
    // Without a catalogue model, the title holds text that the seller typed.
    title: row.modelId ? title : null,
    price: null,
    coverUrl: null,
  };
}
