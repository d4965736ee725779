import type {Schemas} from './apiTypes';
import {baseApi} from './baseApi';

export const settingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Schemas['AppSettings'], void>({
      query: () => ({url: '/settings', isPublic: true}),
    }),
  }),
});
