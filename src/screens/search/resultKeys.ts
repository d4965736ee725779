import type {Schemas} from '../../api/apiTypes';

export interface ResultKey {
  type: 'model' | 'listing' | 'article';
  id: string;
}

/** Returns the keys in the order in which the rows are shown. */
export function listResultKeys(results: Schemas['SearchResults']): ResultKey[] {
  return [
    ...results.models.map(({id}) => ({type: 'model', id}) as const),
    ...results.listings.map(({id}) => ({type: 'listing', id}) as const),
    ...results.articles.map(({id}) => ({type: 'article', id}) as const),
  ];
}
