import type {Job} from '../jobs/defineJob.js';
import {notifyCustomerJob} from './notifyCustomerJob.js';
import {notifyDealerJob} from './notifyDealerJob.js';

export const bookingJobs: Job[] = [notifyDealerJob, notifyCustomerJob];
