import type {Job} from '../jobs/defineJob.js';
import {deleteExpiredCredentialsJob} from './deleteExpiredCredentialsJob.js';

export const accountJobs: Job[] = [deleteExpiredCredentialsJob];
