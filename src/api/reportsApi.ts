import type {Schemas} from './apiTypes';
import {baseApi} from './baseApi';

export const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation<void, Schemas['ReportInput']>({
      query: data => ({url: '/reports', method: 'POST', data}),
    }),
  }),
});
