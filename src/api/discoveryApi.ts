import type {Schemas} from './apiTypes';
import {baseApi} from './baseApi';

export const discoveryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getHome: build.query<Schemas['Home'], void>({
      query: () => ({url: '/home', isPublic: true}),
      providesTags: [{type: 'Article', id: 'LIST'}],
    }),
  }),
});
