import {accountJobs} from '../accounts/accountJobs.js';
import {bookingJobs} from '../bookings/bookingJobs.js';
import {countModelViewersJob} from '../catalogue/countModelViewersJob.js';
import {enquiryJobs} from '../enquiries/enquiryJobs.js';
import {rateLimitJobs} from '../http/rateLimitJobs.js';
import {listingJobs} from '../listings/listingJobs.js';
import {priceEstimateJobs} from '../priceEstimates/priceEstimateJobs.js';
import {uploadJobs} from '../uploads/uploadJobs.js';
import type {Job} from './defineJob.js';

export const jobs: Job[] = [
  ...accountJobs,
  ...bookingJobs,
  ...enquiryJobs,
  ...listingJobs,
  ...priceEstimateJobs,
  ...uploadJobs,
  ...rateLimitJobs,
  countModelViewersJob,
];
