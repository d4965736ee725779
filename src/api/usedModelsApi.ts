import {toApiFailure} from './ApiFailure';
import type {Page, Schemas} from './apiTypes';
import {baseApi} from './baseApi';

const PAGE_SIZE = 50;

type ModelName = Pick<Schemas['ModelSummary'], 'id' | 'name'>;

export const usedModelsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Every model of a brand that can be resold, from all pages, sorted by name. */
    listUsedModels: build.query<ModelName[], string>({
      async queryFn(brandId, _api, _options, sendRequest) {
        const models: ModelName[] = [];
        let cursor: string | null = null;
        do {
          const {data, error} = await sendRequest({
            url: '/models',
            params: {
              brandId,
              status: ['launched', 'discontinued'],
              // Popularity, the default order, can change between two pages.
              sort: 'priceAsc',
              limit: PAGE_SIZE,
              cursor,
            },
            isPublic: true,
          });
          if (error) {
            return {error: toApiFailure(error)};
          }
          const page = data as Page<ModelName>;
          models.push(...page.items.map(({id, name}) => ({id, name})));
          cursor = page.nextCursor;
        } while (cursor);
        return {data: models.sort((a, b) => a.name.localeCompare(b.name))};
      },
    }),
  }),
});
