import type {ListFilters, Page, Schemas} from './apiTypes';
import {baseApi, cursorPaging} from './baseApi';

export type ModelFilters = ListFilters<'listModels'>;

export const catalogueApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBrands: build.query<Schemas['Brand'][], Schemas['VehicleType']>({
      query: vehicleType => ({
        url: '/brands',
        params: {vehicleType},
        isPublic: true,
      }),
      transformResponse: (page: Page<Schemas['Brand']>) => page.items,
    }),
    listModels: build.infiniteQuery<
      Page<Schemas['ModelSummary']>,
      ModelFilters,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({queryArg, pageParam}) => ({
        url: '/models',
        params: {...queryArg, cursor: pageParam},
        isPublic: true,
      }),
    }),
    /** Takes up to 50 ids, of any status, and omits unknown ones. */
    listModelsByIds: build.query<Schemas['ModelSummary'][], string[]>({
      query: ids => ({
        url: '/models',
        params: {
          ids,
          limit: ids.length,
          status: ['launched', 'upcoming', 'discontinued'],
        },
        isPublic: true,
      }),
      transformResponse: (page: Page<Schemas['ModelSummary']>) => page.items,
    }),
    getModel: build.query<Schemas['ModelDetail'], string>({
      query: id => ({url: `/models/${encodeURIComponent(id)}`, isPublic: true}),
      providesTags: (_model, _error, id) => [{type: 'Model', id}],
    }),
    listVariants: build.query<Schemas['VariantWithModel'][], string[]>({
      query: ids => ({url: '/variants', params: {ids}, isPublic: true}),
      transformResponse: (page: Page<Schemas['VariantWithModel']>) =>
        page.items,
    }),
  }),
});
