import type {Job} from '../jobs/defineJob.js';
import {deletePastViewsJob} from './deletePastViewsJob.js';
import {expireListingsJob} from './expireListingsJob.js';
import {notifySellerJob} from './notifySellerJob.js';

export const listingJobs: Job[] = [
  deletePastViewsJob,
  expireListingsJob,
  notifySellerJob,
];
