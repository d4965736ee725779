import type {Job} from '../jobs/defineJob.js';
import {deleteOrphanedPhotosJob} from './deleteOrphanedPhotosJob.js';
import {deleteUnusedPhotosJob} from './deleteUnusedPhotosJob.js';

export const uploadJobs: Job[] = [
  deleteOrphanedPhotosJob,
  deleteUnusedPhotosJob,
];
