import {eq} from 'drizzle-orm';
import {feedback} from '../../db/schema/feedback.js';
import {ApiError} from '../../http/ApiError.js';
import {createActionRoute} from '../resources/createActionRoute.js';
import {feedbackResource} from './feedbackResource.js';

export const markFeedbackHandled = createActionRoute(feedbackResource, {
  name: 'markHandled',
  summary: 'Takes feedback off the dashboard',
  getLabel: item => `Feedback on version ${item.appVersion}`,
  async apply(tx, {id, isHandled}) {
    if (isHandled) {
      throw new ApiError('STATUS_CONFLICT', 'The feedback is already handled');
    }
    await tx.update(feedback).set({isHandled: true}).where(eq(feedback.id, id));
  },
});
