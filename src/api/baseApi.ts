import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import {toApiFailure, type ApiFailure} from './ApiFailure';
import type {Page} from './apiTypes';
import type {AppServices} from './AppServices';

export type ApiBaseQuery = BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure>;

const sendRequest: ApiBaseQuery = async (config, {extra, signal}) => {
  try {
    const {data} = await (extra as AppServices).httpClient.request({
      ...config,
      signal,
    });
    return {data};
  } catch (error) {
    return {error: toApiFailure(error)};
  }
};

/** Each resource file injects its own endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: [
    // Provided by each query whose response depends on who is signed in.
    'Viewer',
    'Article',
    'Booking',
    'Enquiry',
    'Listing',
    'Model',
    'MyListing',
    'Review',
  ],
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of every keyset-paged list. */
export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): string | null =>
    lastPage.nextCursor,
};
