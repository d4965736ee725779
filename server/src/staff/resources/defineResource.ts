import type {Resource} from './Resource.js';

/** Infers the item and filter types from their schemas. */
export function defineResource<Item, Filter>(
  resource: Resource<Item, Filter>,
): Resource<Item> {
  return resource;
}
