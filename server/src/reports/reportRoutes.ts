import {createReport} from './createReport.js';

export const reportRoutes = [createReport];
