import {account} from './en/account';
import {bookings} from './en/bookings';
import {common} from './en/common';
import {compare} from './en/compare';
import {dealers} from './en/dealers';
import {emi} from './en/emi';
import {enquiries} from './en/enquiries';
import {errors} from './en/errors';
import {feedback} from './en/feedback';
import {format} from './en/format';
import {gallery} from './en/gallery';
import {home} from './en/home';
import {library} from './en/library';
import {listings} from './en/listings';
import {map} from './en/map';
import {model} from './en/model';
import {more} from './en/more';
import {navigation} from './en/navigation';
import {news} from './en/news';
import {priceEstimate} from './en/priceEstimate';
import {quote} from './en/quote';
import {reports} from './en/reports';
import {research} from './en/research';
import {reviews} from './en/reviews';
import {search} from './en/search';
import {sell} from './en/sell';
import {shortlist} from './en/shortlist';
import {vehicle} from './en/vehicle';

export const englishCatalogue = {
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
