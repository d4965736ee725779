import type {Page, Schemas} from './apiTypes';
import {baseApi, cursorPaging} from './baseApi';

/** A review changes its model's rating, so each write invalidates models too. */
const REVIEW_WRITE_TAGS = ['Review', 'Model'] as const;

export const reviewsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listModelReviews: build.infiniteQuery<
      Page<Schemas['Review']>,
      string,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({queryArg: modelId, pageParam}) => ({
        url: `/models/${encodeURIComponent(modelId)}/reviews`,
        params: {cursor: pageParam},
      }),
      providesTags: ['Review', 'Viewer'],
    }),
    listOwnReviews: build.infiniteQuery<
      Page<Schemas['OwnReview']>,
      void,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({pageParam}) => ({
        url: '/me/reviews',
        params: {cursor: pageParam},
      }),
      providesTags: ['Review', 'Viewer'],
    }),
    findOwnReview: build.query<Schemas['Review'] | null, string>({
      query: modelId => ({url: '/me/reviews', params: {modelId}}),
      transformResponse: (page: Page<Schemas['Review']>) =>
        page.items[0] ?? null,
      keepUnusedDataFor: 0,
    }),
    createReview: build.mutation<
      Schemas['Review'],
      {modelId: string; input: Schemas['ReviewInput']}
    >({
      query: ({modelId, input}) => ({
        method: 'POST',
        url: `/models/${modelId}/reviews`,
        data: input,
      }),
      invalidatesTags: REVIEW_WRITE_TAGS,
    }),
    updateReview: build.mutation<
      Schemas['Review'],
      {reviewId: string; input: Schemas['ReviewInput']}
    >({
      query: ({reviewId, input}) => ({
        method: 'PATCH',
        url: `/reviews/${reviewId}`,
        data: input,
      }),
      invalidatesTags: REVIEW_WRITE_TAGS,
    }),
    deleteReview: build.mutation<void, string>({
      query: reviewId => ({method: 'DELETE', url: `/reviews/${reviewId}`}),
      invalidatesTags: REVIEW_WRITE_TAGS,
    }),
  }),
});
