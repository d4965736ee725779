import type {Job} from '../jobs/defineJob.js';
import {announceUnreadMessageJob} from './announceUnreadMessageJob.js';

export const enquiryJobs: Job[] = [announceUnreadMessageJob];
