import type {QueryParameters, Schemas} from './apiTypes';
import {baseApi} from './baseApi';
import {LISTING_LIST_TAG} from './listingsApi';

export const discoveryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getHome: build.query<Schemas['Home'], void>({
      query: () => ({url: '/home', isPublic: true}),
      providesTags: ['Article'],
    }),
    searchContent: build.query<
      Schemas['SearchResults'],
      QueryParameters<'searchContent'>
    >({
      query: params => ({url: '/search', params, isPublic: true}),
      providesTags: [LISTING_LIST_TAG],
    }),
  }),
});
