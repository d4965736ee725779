import {createFeedback} from './createFeedback.js';

export const feedbackRoutes = [createFeedback];
