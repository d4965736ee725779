import type {Schemas} from '../../src/api/apiTypes';

export function buildMessage(
  values: Partial<Schemas['Message']> = {},
): Schemas['Message'] {
  return {
    id: `message-${values.sequence ?? 1}`,
    sequence: 1,
    senderSide: 'seller',
    message: 'Come and see it on Saturday.',
    createdAt: new Date().toISOString(),
    isRemoved: false,
    fraudSignal: null,
    ...values,
  };
}

export function buildEnquiry(
  values: Partial<Schemas['Enquiry']> = {},
): Schemas['Enquiry'] {
  return {
    id: 'swift-enquiry',
    listingId: 'swift-listing',
    dealerId: null,
    side: 'buyer',
    otherPartyName: 'Rohit',
    listing: {
      id: 'swift-listing',
      status: 'live',
      title: '2019 Maruti Swift',
      price: 485_000,
      coverUrl: '/media/listings/front.jpg',
    },
    dealer: null,
    lastMessage: buildMessage(),
    lastMessageAt: new Date().toISOString(),
    unreadCount: 0,
    isBlockedByCaller: false,
    isBlockedByOtherParty: false,
    ...values,
  };
}

export function buildMessagePage(
  values: Partial<Schemas['MessagePage']> = {},
): Schemas['MessagePage'] {
  return {
    enquiry: buildEnquiry(),
    items: [buildMessage()],
    nextCursor: null,
    sellerPhone: null,
    ...values,
  };
}
