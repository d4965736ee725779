import {accountRoutes} from './accounts/accountRoutes.js';
import {appSettingsRoutes} from './appSettings/appSettingsRoutes.js';
import {articleRoutes} from './articles/articleRoutes.js';
import {bookingRoutes} from './bookings/bookingRoutes.js';
import {catalogueRoutes} from './catalogue/catalogueRoutes.js';
import {listCities} from './cities/listCities.js';
import {dealerPortalRoutes} from './dealerPortal/dealerPortalRoutes.js';
import {dealerRoutes} from './dealers/dealerRoutes.js';
import {discoveryRoutes} from './discovery/discoveryRoutes.js';
import {enquiryRoutes} from './enquiries/enquiryRoutes.js';
import {eventRoutes} from './events/eventRoutes.js';
import {feedbackRoutes} from './feedback/feedbackRoutes.js';
import {getHealth} from './health/getHealth.js';
import type {Route} from './http/defineRoute.js';
import {importRoutes} from './imports/importRoutes.js';
import {listingRoutes} from './listings/listingRoutes.js';
import {getMediaFile} from './media/getMediaFile.js';
import {moderationRoutes} from './moderation/moderationRoutes.js';
import {priceEstimateRoutes} from './priceEstimates/priceEstimateRoutes.js';
import {publicPageRoutes} from './publicPages/publicPageRoutes.js';
import {quoteRoutes} from './quotes/quoteRoutes.js';
import {reportRoutes} from './reports/reportRoutes.js';
import {reviewRoutes} from './reviews/reviewRoutes.js';
import {staffRoutes} from './staff/staffRoutes.js';
import {uploadRoutes} from './uploads/uploadRoutes.js';

/** Express tries routes in order, so the busiest come first. */
export const routes: Route[] = [
  ...listingRoutes,
  ...discoveryRoutes,
  ...catalogueRoutes,
  getMediaFile,
  ...articleRoutes,
  ...priceEstimateRoutes,
  ...quoteRoutes,
  ...reviewRoutes,
  getHealth,
  listCities,
  ...dealerRoutes,
  ...bookingRoutes,
  ...accountRoutes,
  ...uploadRoutes,
  ...enquiryRoutes,
  ...reportRoutes,
  ...eventRoutes,
  ...appSettingsRoutes,
  ...feedbackRoutes,
  ...publicPageRoutes,
  ...staffRoutes,
  ...importRoutes,
  ...moderationRoutes,
  ...dealerPortalRoutes,
];
