import type {ListFilters, Page, QueryParameters, Schemas} from './apiTypes';
import {baseApi, cursorPaging} from './baseApi';

export type DealerFilters = ListFilters<'listDealers'>;

/** The largest page, since the first one is all that is available offline. */
const PAGE_SIZE = 50;

export const dealersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDealers: build.infiniteQuery<
      Page<Schemas['Dealer']> & Partial<Schemas['DealerPage']>,
      DealerFilters,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({queryArg, pageParam}) => ({
        url: '/dealers',
        params: {...queryArg, cursor: pageParam, limit: PAGE_SIZE},
        isPublic: true,
      }),
    }),
    listDealerPins: build.query<
      Schemas['DealerPin'][],
      QueryParameters<'listDealerPins'>
    >({
      query: params => ({url: '/dealers/pins', params, isPublic: true}),
      transformResponse: (page: Page<Schemas['DealerPin']>) => page.items,
    }),
    getDealer: build.query<Schemas['Dealer'], string>({
      query: id => ({
        url: `/dealers/${encodeURIComponent(id)}`,
        isPublic: true,
      }),
    }),
  }),
});
