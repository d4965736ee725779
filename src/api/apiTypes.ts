import type {components, operations} from './generated/schema';

export type Schemas = components['schemas'];

export type QueryParameters<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

/** A list's filters: its query parameters without the paging ones. */
export type ListFilters<Operation extends keyof operations> = Omit<
  QueryParameters<Operation>,
  'cursor' | 'limit'
>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
