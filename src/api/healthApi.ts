import {baseApi} from './baseApi';

export const healthApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<unknown, void>({
      query: () => ({url: '/health', isPublic: true}),
      keepUnusedDataFor: 0,
    }),
  }),
});
