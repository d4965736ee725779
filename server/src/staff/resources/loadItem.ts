import {eq} from 'drizzle-orm';
import type {QueryExecutor} from '../../db/database.js';
import {assertFound} from '../../http/ApiError.js';
import type {Resource} from './Resource.js';

/** Throws a 404 if the resource has no record with `id`. */
export async function loadItem<Item>(
  executor: QueryExecutor,
  resource: Resource<Item>,
  id: string,
  now: Date,
): Promise<Item> {
  const [item] = await resource
    .selectItems(executor, now)
    .where(eq(resource.table.id, id));
  assertFound(item, `${resource.singularName} ${id}`);
  return item;
}
