import type {Schemas} from '../../api/apiTypes';

export interface EnquiryGroup {
  id: string;
  /** Set when the user sells this listing; otherwise the group has one enquiry. */
  ownListing: Schemas['EnquiryListing'] | null;
  enquiries: Schemas['Enquiry'][];
}

/** Gathers a seller's enquiries by listing, at the position of each listing's first one. */
export function groupEnquiries(
  enquiries: Schemas['Enquiry'][],
): EnquiryGroup[] {
  const groups = new Map<string, EnquiryGroup>();
  for (const enquiry of enquiries) {
    const ownListing = enquiry.side === 'seller' ? enquiry.listing : null;
    const id = ownListing?.id ?? enquiry.id;
    const group = groups.get(id) ?? {id, ownListing, enquiries: []};
    group.enquiries.push(enquiry);
    groups.set(id, group);
  }
  return [...groups.values()];
}
