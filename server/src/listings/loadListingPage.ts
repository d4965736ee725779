import {z} from 'zod';
import {
  fuelSchema,
  transmissionSchema,
  vehicleTypeSchema,
} from '../catalogue/catalogueSchemas.js';
import type {AppContext} from '../context.js';
import {
  cityIdSchema,
  createIntegerParameter,
  idSchema,
} from '../http/fieldSchemas.js';
import {
  createPage,
  decodeCursor,
  pageQuerySchema,
  type Page,
} from '../http/pagination.js';
import {getBrowseQueries, SORT_ORDERS} from './browseQueries.js';
import {listingSortSchema, type ListingSummary} from './listingSchemas.js';

export const listingQuerySchema = pageQuerySchema.extend({
  vehicleType: vehicleTypeSchema.optional(),
  city: cityIdSchema.optional(),
  brandId: idSchema.optional(),
  modelId: idSchema.optional(),
  fuel: fuelSchema.optional(),
  transmission: transmissionSchema.optional(),
  priceMin: createIntegerParameter(0).optional(),
  priceMax: createIntegerParameter(0).optional(),
  yearMin: createIntegerParameter(0).optional(),
  yearMax: createIntegerParameter(0).optional(),
  kmMax: createIntegerParameter(0).optional(),
  sort: listingSortSchema.default('newest'),
});

export async function loadListingPage(
  context: AppContext,
  query: z.infer<typeof listingQuerySchema>,
): Promise<Page<ListingSummary>> {
  const {keyName, isDescending} = SORT_ORDERS[query.sort];
  const getSortKey = (listing: ListingSummary): number =>
    keyName === 'postedAt'
      ? Date.parse(listing.postedAt ?? '')
      : listing[keyName];
  const cursor = decodeCursor(query.cursor);
  const parameters = {
    vehicleType: query.vehicleType,
    city: query.city,
    brandId: query.brandId,
    modelId: query.modelId,
    fuel: query.fuel,
    transmission: query.transmission,
    priceMin: query.priceMin,
    priceMax: query.priceMax,
    yearMin: query.yearMin,
    yearMax: query.yearMax,
    kmMax: query.kmMax,
    cursorKey:
      cursor && keyName === 'postedAt'
        ? new Date(cursor.sortKey)
        : cursor?.sortKey,
    cursorId: cursor?.id,
    rowCount: query.limit + 1,
  };
  const runQuery = getBrowseQueries(context)[query.sort];

  // The indexes start with the vehicle type, so a query for both merges two scans.
  async function loadBothTypes(): Promise<ListingSummary[]> {
    const scans = await Promise.all(
      vehicleTypeSchema.options.map(vehicleType =>
        runQuery({...parameters, vehicleType}),
      ),
    );
    return scans.flat().sort((first, second) => {
      const order =
        getSortKey(first) - getSortKey(second) ||
        (first.id < second.id ? -1 : 1);
      return isDescending ? -order : order;
    });
  }

  return createPage(
    await (query.vehicleType ? runQuery(parameters) : loadBothTypes()),
    query.limit,
    listing => listing,
    listing => ({sortKey: getSortKey(listing), id: listing.id}),
  );
}
