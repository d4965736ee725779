import {eq} from 'drizzle-orm';
import type {QueryExecutor} from '../db/database.js';
import {cities} from '../db/schema/cities.js';
import {createFieldError} from '../http/ApiError.js';

export type CityRow = typeof cities.$inferSelect;

/** Throws a 422 on the `city` field if `cityId` is unknown. */
export async function findCityOrThrow(
  executor: QueryExecutor,
  cityId: string,
): Promise<CityRow> {
  const [city] = await executor
    .select()
    .from(cities)
    .where(eq(cities.id, cityId));
  if (!city) {
    throw createFieldError('city', 'NOT_FOUND', `No city has the id ${cityId}`);
  }
  return city;
}
