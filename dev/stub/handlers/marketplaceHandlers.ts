import {booking, dealers} from '../fixtures/dealers';
import {enquiry, messages} from '../fixtures/enquiries';
import {
  listings,
  liveListings,
  ownListings,
  priceEstimate,
} from '../fixtures/listings';
import type {OperationHandlers} from '../OperationHandlers';
import {selectById, selectPage} from './selectFixtures';

const messagePage = {...selectPage(messages), enquiry, sellerPhone: null};

export const marketplaceHandlers: OperationHandlers = {
  // Every fixture is in Pune, so the city is ignored.
  listListings: ({query}) =>
    selectPage(liveListings, {...query, city: undefined}),
  listListingStatuses: ({query}) => selectPage(listings, query),
  getListing: ({id}) => selectById(listings, id),
  listOwnListings: () => selectPage(ownListings),
  getPriceEstimate: () => ({priceEstimate}),
  uploadPhoto: () => ({url: listings[0]!.coverUrl, width: 1600, height: 1000}),
  createListing: () => selectById(ownListings, 'own-pending'),
  updateListing: ({id}) => ({
    ...selectById(ownListings, id),
    status: 'pending',
  }),
  markListingSold: ({id}) => ({...selectById(ownListings, id), status: 'sold'}),
  renewListing: ({id}) => ({...selectById(ownListings, id), status: 'live'}),
  deleteListing: () => {},

  getUnreadCount: () => ({unreadCount: enquiry.unreadCount}),
  listEnquiries: () => selectPage([enquiry]),
  lookUpEnquiry: () => ({enquiryId: enquiry.id, subject: enquiry, messagePage}),
  createEnquiry: () => enquiry,
  listMessages: () => messagePage,
  createMessage: ({body}) => ({
    id: body.messageId,
    message: body.message,
    sequence: messages.length + 1,
    senderSide: enquiry.side,
    createdAt: new Date().toISOString(),
    isRemoved: false,
    fraudSignal: null,
  }),
  markEnquiryRead: () => {},
  blockEnquiry: () => {},
  unblockEnquiry: () => {},

  listDealers: ({query: {vehicleType}}) => ({
    ...selectPage(dealers, {vehicleType}),
    nearestCity: null,
  }),
  listDealerPins: ({query: {vehicleType}}) =>
    selectPage(dealers, {vehicleType}),
  getDealer: ({id}) => selectById(dealers, id),
  createBooking: () => ({...booking, bookingToken: 'stub-booking-token'}),
  lookUpBookings: () => selectPage([booking]),
  listOwnBookings: () => selectPage([booking]),
  getBooking: () => booking,
  cancelBooking: () => ({...booking, status: 'cancelled'}),
};
