import type {PriceEstimateQuery} from '../domain/listingForm/parsePriceEstimateQuery';
import type {Schemas} from './apiTypes';
import {baseApi} from './baseApi';

export const priceEstimatesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPriceEstimate: build.query<
      Schemas['PriceEstimateResponse'],
      PriceEstimateQuery
    >({
      query: ({modelId, ...params}) => ({
        url: `/models/${modelId}/price-estimate`,
        params,
      }),
      // The viewer's own listings are not comparables.
      providesTags: ['Viewer'],
    }),
  }),
});
