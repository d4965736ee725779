import {account} from './hi/account';
import {bookings} from './hi/bookings';
import {common} from './hi/common';
import {compare} from './hi/compare';
import {dealers} from './hi/dealers';
import {emi} from './hi/emi';
import {enquiries} from './hi/enquiries';
import {errors} from './hi/errors';
import {feedback} from './hi/feedback';
import {format} from './hi/format';
import {gallery} from './hi/gallery';
import {home} from './hi/home';
import {library} from './hi/library';
import {listings} from './hi/listings';
import {map} from './hi/map';
import {model} from './hi/model';
import {more} from './hi/more';
import {navigation} from './hi/navigation';
import {news} from './hi/news';
import {priceEstimate} from './hi/priceEstimate';
import {quote} from './hi/quote';
import {reports} from './hi/reports';
import {research} from './hi/research';
import {reviews} from './hi/reviews';
import {search} from './hi/search';
import {sell} from './hi/sell';
import {shortlist} from './hi/shortlist';
import {vehicle} from './hi/vehicle';

export const hindiCatalogue = {
  account,
  bookings,
  common,
  compare,
  dealers,
  emi,
  enquiries,
  errors,
  feedback,
  format,
  gallery,
  home,
  library,
  listings,
  map,
  model,
  more,
  navigation,
  news,
  priceEstimate,
  quote,
  reports,
  research,
  reviews,
  search,
  sell,
  shortlist,
  vehicle,
};
