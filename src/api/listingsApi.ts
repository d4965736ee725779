import type {ListFilters, Page, Schemas} from './apiTypes';
import {baseApi, cursorPaging} from './baseApi';

type QueryFilters = ListFilters<'listListings'>;

/** The OpenAPI file marks a numeric parameter that accepts 0 as nullable. */
export type ListingFilters = {
  [Name in keyof QueryFilters]: Exclude<QueryFilters[Name], null>;
};

/** Invalidate it when any listing becomes live or stops being live. */
export const LISTING_LIST_TAG = {type: 'Listing', id: 'LIST'} as const;

export const listingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listListings: build.infiniteQuery<
      Page<Schemas['ListingSummary']>,
      ListingFilters,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({queryArg, pageParam}) => ({
        url: '/listings',
        params: {...queryArg, cursor: pageParam},
        isPublic: true,
      }),
      // A longer list is not refetched; it follows the next two queries instead.
      providesTags: data =>
        (data?.pages.length ?? 0) > 1 ? [] : [LISTING_LIST_TAG],
    }),
    getLatestPostedAt: build.query<string, ListingFilters>({
      query: filters => ({
        url: '/listings',
        params: {...filters, sort: 'newest', limit: 1},
        isPublic: true,
      }),
      transformResponse: (page: Page<Schemas['ListingSummary']>) =>
        page.items[0]?.postedAt ?? '',
      providesTags: [LISTING_LIST_TAG],
      keepUnusedDataFor: 0,
    }),
    /** Takes up to 100 ids, and omits each listing that is deleted or unapproved. */
    listListingStatuses: build.query<Schemas['ListingStatusEntry'][], string[]>(
      {
        query: ids => ({
          url: '/listings/statuses',
          params: {ids},
          isPublic: true,
        }),
        transformResponse: (page: {items: Schemas['ListingStatusEntry'][]}) =>
          page.items,
        providesTags: [LISTING_LIST_TAG],
        keepUnusedDataFor: 0,
      },
    ),
    getListing: build.query<Schemas['ListingDetail'], string>({
      query: id => ({url: `/listings/${encodeURIComponent(id)}`}),
      providesTags: (_listing, _error, id) => ['Viewer', {type: 'Listing', id}],
    }),
  }),
});
