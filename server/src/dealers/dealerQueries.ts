import {and, arrayContains, between, eq, sql, type SQL} from 'drizzle-orm';
import {dealers} from '../db/schema/dealers.js';
import type {DealerFilter} from './dealerSchemas.js';

export interface Position {
  lat: number;
  lng: number;
}

const EARTH_DIAMETER_METRES = 12_742_000;

/** The public columns. `loginPhone` must never be among them. */
export const dealerFields = {
  id: dealers.id,
  name: dealers.name,
  brandIds: dealers.brandIds,
  // Table names are literal, because Drizzle omits them in a one-table select.
  brandNames: sql<string[]>`array(
    SELECT brands.name FROM brands
    WHERE brands.id = ANY(dealers.brand_ids) ORDER BY brands.name)`,
  vehicleType: dealers.vehicleType,
  lat: dealers.lat,
  lng: dealers.lng,
  addressText: dealers.addressText,
  city: dealers.city,
  phone: dealers.phone,
  hours: dealers.hours,
  verified: dealers.verified,
};

/** Matches the verified dealers that pass `filter`. */
export function matchVerifiedDealers({
  brandId,
  vehicleType,
  bbox,
}: DealerFilter = {}): SQL | undefined {
  return and(
    eq(dealers.verified, true),
    brandId ? arrayContains(dealers.brandIds, [brandId]) : undefined,
    vehicleType && eq(dealers.vehicleType, vehicleType),
    bbox && between(dealers.lat, bbox.south, bbox.north),
    bbox && between(dealers.lng, bbox.west, bbox.east),
  );
}

/** The haversine distance from `origin` to a dealer, in whole metres. */
export function createDistanceExpression({lat, lng}: Position): SQL<number> {
  const haversine = sql`
    sind((${dealers.lat} - ${lat}) / 2) ^ 2 +
    cosd(${dealers.lat}) * cosd(${lat}) * sind((${dealers.lng} - ${lng}) / 2) ^ 2`;
  return sql`(${EARTH_DIAMETER_METRES} * asin(sqrt(least(${haversine}, 1))))::integer`;
}
