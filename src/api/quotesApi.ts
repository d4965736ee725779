import type {QueryParameters, Schemas} from './apiTypes';
import {baseApi} from './baseApi';

interface QuoteRequest extends Pick<QueryParameters<'getQuote'>, 'city'> {
  variantId: string;
  hasLoan: boolean;
}

export const quotesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getQuote: build.query<Schemas['PriceQuote'], QuoteRequest>({
      query: ({variantId, ...params}) => ({
        url: `/variants/${encodeURIComponent(variantId)}/quote`,
        params,
        isPublic: true,
      }),
    }),
  }),
});
