import {accountRoutes} from './routes/accountRoutes';
import {bookingRoutes} from './routes/bookingRoutes';
import {compareRoutes} from './routes/compareRoutes';
import {dealerRoutes} from './routes/dealerRoutes';
import {emiRoutes} from './routes/emiRoutes';
import {enquiryRoutes} from './routes/enquiryRoutes';
import {libraryRoutes} from './routes/libraryRoutes';
import {listingRoutes} from './routes/listingRoutes';
import {moreRoutes} from './routes/moreRoutes';
import {newsRoutes} from './routes/newsRoutes';
import {researchRoutes} from './routes/researchRoutes';
import {reviewRoutes} from './routes/reviewRoutes';
import {searchRoutes} from './routes/searchRoutes';
import {sellRoutes} from './routes/sellRoutes';
import {shortlistRoutes} from './routes/shortlistRoutes';
import type {StackRoute} from './routeTypes';

export const stackRoutes: StackRoute[] = [
  ...accountRoutes,
  ...bookingRoutes,
  ...compareRoutes,
  ...dealerRoutes,
  ...emiRoutes,
  ...enquiryRoutes,
  ...libraryRoutes,
  ...listingRoutes,
  ...moreRoutes,
  ...newsRoutes,
  ...researchRoutes,
  ...reviewRoutes,
  ...searchRoutes,
  ...sellRoutes,
  ...shortlistRoutes,
];
