import type {Schemas} from '../../api/apiTypes';
import {enquiriesApi} from '../../api/enquiriesApi';
import {POLLING_INTERVAL_MS, type QueryState} from '../../hooks/QueryState';
import {useCachedQuery} from '../../hooks/useCachedQuery';

/** Exactly one of the ids. */
export interface EnquiryTarget {
  enquiryId?: string;
  listingId?: string;
  dealerId?: string;
}

/** An enquiry with its messages, or a subject on which the user has not written yet. */
export interface Conversation {
  enquiry: Schemas['Enquiry'] | undefined;
  subject: Schemas['EnquirySubject'];
  side: Schemas['EnquirySide'];
  /** The newest first. */
  messages: Schemas['Message'][];
  nextCursor: string | null;
  sellerPhone: string | null;
}

export function useConversation(
  target: EnquiryTarget,
): QueryState<Conversation> {
  const lookup = useCachedQuery(
    enquiriesApi.endpoints.lookUpEnquiry,
    {listingId: target.listingId, dealerId: target.dealerId},
    {skip: target.enquiryId !== undefined},
  );
  const enquiryId = target.enquiryId ?? lookup.data?.enquiryId ?? '';
  const page = useCachedQuery(enquiriesApi.endpoints.listMessages, enquiryId, {
    skip: !enquiryId,
    pollingIntervalMs: POLLING_INTERVAL_MS,
  });

  if (enquiryId) {
    // The lookup carries the first page, which saves waiting for a second request.
    const messagePage = page.data ?? lookup.data?.messagePage ?? undefined;
    return {...page, data: messagePage && toConversation(messagePage)};
  }
  return {
    ...lookup,
    data: lookup.data && createEmptyConversation(lookup.data.subject),
  };
}

function toConversation(page: Schemas['MessagePage']): Conversation {
  const {enquiry, items, nextCursor, sellerPhone} = page;
  return {
    enquiry,
    subject: enquiry,
    side: enquiry.side,
    messages: items,
    nextCursor,
    sellerPhone,
  };
}

function createEmptyConversation(
  subject: Schemas['EnquirySubject'],
): Conversation {
  return {
    enquiry: undefined,
    subject,
    side: 'buyer',
    messages: [],
    nextCursor: null,
    sellerPhone: null,
  };
}
