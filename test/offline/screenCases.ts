import {fireEvent, screen} from '@testing-library/react-native';

export interface ScreenCase {
  /** The route's name in the route table. */
  route: string;
  path: string;
  /** Text or a label that shows once the screen has its data from the stub server. */
  content: string | RegExp;
  /** Runs after the screen opens. */
  prepare?: () => Promise<void>;
}

interface ActionCase extends ScreenCase {
  action: string | RegExp;
  explanation: RegExp;
}

/** Screens that cache the server's data. */
export const cachedScreens: ScreenCase[] = [
  {route: 'Home', path: '', content: /winter fog/},
  {route: 'Research', path: 'research', content: /Verna/},
  {route: 'Research', path: 'research?segment=usedBikes', content: /Jupiter/},
  {route: 'News', path: 'news', content: /winter fog/},
  {route: 'Article', path: 'a/fog', content: /Save for offline/},
  {route: 'ModelDetail', path: 'm/creta', content: /refined, frugal/},
  {route: 'ModelGallery', path: 'm/creta/photos', content: /1 of 3/},
  {route: 'ModelReviews', path: 'm/creta/reviews', content: /Imran Shaikh/},
  {route: 'MyReviews', path: 'my-reviews', content: /without a single fault/},
  {route: 'Compare', path: 'compare', content: /Swift/},
  {
    route: 'UsedListings',
    path: 'used/car/maruti/swift',
    content: /4,85,000|4.85/,
  },
  {route: 'ListingDetail', path: 'l/used-swift', content: /new tyres/},
  {route: 'ListingGallery', path: 'l/used-swift/photos', content: /1 of 2/},
  {route: 'MyListings', path: 'my-listings', content: /Verna/},
  {route: 'EditListing', path: 'my-listings/own-live/edit', content: /Verna/},
  {route: 'Inbox', path: 'inbox', content: /on Saturday/},
  {route: 'Enquiry', path: 'enquiry/swift-enquiry', content: /on Saturday/},
  {
    route: 'Dealers',
    path: 'dealers',
    content: /Gulmohar Motors/,
    prepare: showDealerList,
  },
  {route: 'MyBookings', path: 'my-bookings', content: /Gulmohar Motors/},
  {route: 'Legal', path: 'legal/terms', content: /vehicle that you own/},
];

/** Screens that need the server each time they open. */
export const uncachedScreens: ScreenCase[] = [
  {
    route: 'Search',
    path: 'search',
    content: /2019 Maruti/,
    prepare: typeSearchText,
  },
  {
    route: 'WriteReview',
    path: 'm/creta/write-review',
    content: /Edit your review/,
  },
  {route: 'Brochure', path: 'm/creta/brochure', content: /Creta/},
];

/** Screens that open on data from the device alone. */
export const localScreens: ScreenCase[] = [
  {route: 'Sell', path: 'sell', content: /Brand/},
  {route: 'More', path: 'more', content: /Offline Library/},
  {route: 'Emi', path: 'emi?price=500000', content: /Down payment/},
  {route: 'Shortlist', path: 'shortlist', content: /Shortlist/},
  {route: 'OfflineLibrary', path: 'library', content: /Offline Library/},
  {route: 'DataCredits', path: 'data-credits', content: /Natural Earth/},
  {route: 'Feedback', path: 'feedback', content: /Send feedback/},
  {
    route: 'BookTestDrive',
    path: 'book-test-drive',
    content: /Request test drive/,
  },
  {route: 'EditProfile', path: 'profile', content: /Your mobile number/},
  {route: 'DeleteAccount', path: 'profile/delete', content: /Delete account/},
];

export const networkActions: ActionCase[] = [
  {
    ...findCase('MyBookings'),
    action: /^Cancel/,
    explanation: /online to cancel/,
  },
  {
    ...findCase('BookTestDrive'),
    action: /^Request/,
    explanation: /online to book/,
  },
  {
    ...findCase('MyReviews'),
    action: 'Delete',
    explanation: /to edit or delete this review/,
  },
  {
    ...findCase('MyReviews'),
    action: 'Edit',
    explanation: /to edit or delete this review/,
  },
  {
    ...findCase('ModelReviews'),
    action: 'Write a review',
    explanation: /to write a review/,
  },
  {
    ...findCase('ModelDetail'),
    action: /^Write a review/,
    explanation: /to write a review/,
  },
  {
    ...findCase('ListingDetail'),
    action: 'Contact seller',
    explanation: /to contact the seller/,
  },
  {
    ...findCase('MyListings'),
    action: /^Mark (as )?sold/,
    explanation: /to manage your listings/,
  },
  {...findCase('Enquiry'), action: /^Send/, explanation: /to send messages/},
  {
    ...findCase('Enquiry'),
    prepare: openEnquiryMenu,
    action: 'Block',
    explanation: /to block/,
  },
  {...findCase('Feedback'), action: /^Send/, explanation: /to send this/},
  {...findCase('EditProfile'), action: /^Save/, explanation: /to save/},
  {
    ...findCase('DeleteAccount'),
    action: /^Delete/,
    explanation: /to delete your account/,
  },
];

function findCase(routeName: string) {
  return [...cachedScreens, ...localScreens].find(
    ({route}) => route === routeName,
  )!;
}

async function typeSearchText() {
  fireEvent.changeText(await screen.findByRole('searchbox'), 'creta');
}

async function showDealerList() {
  fireEvent.press(await screen.findByRole('button', {name: 'Show list'}));
}

async function openEnquiryMenu() {
  fireEvent.press(await screen.findByRole('button', {name: /options/i}));
}
