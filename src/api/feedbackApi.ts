import type {Schemas} from './apiTypes';
import {baseApi} from './baseApi';

export const feedbackApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createFeedback: build.mutation<void, Schemas['FeedbackInput']>({
      query: data => ({url: '/feedback', method: 'POST', data}),
    }),
  }),
});
