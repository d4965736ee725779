import type {Job} from '../jobs/defineJob.js';
import {refreshPriceEstimatesJob} from './refreshPriceEstimatesJob.js';
import {schedulePriceRefreshJob} from './schedulePriceRefreshJob.js';

export const priceEstimateJobs: Job[] = [
  refreshPriceEstimatesJob,
  schedulePriceRefreshJob,
];
