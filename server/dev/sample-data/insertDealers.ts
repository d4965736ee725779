import {parse} from 'csv-parse/sync';
import {z} from 'zod';
import {dealers} from '../../src/db/schema/dealers.js';
import {vehicleType} from '../../src/db/schema/enums.js';
import {getBrandId} from './catalogue/readSampleModels.js';
import {createSampleId} from './createSampleId.js';
import {readTextFile} from './dataFiles.js';
import type {SampleContext} from './SampleContext.js';

/** The Hyundai dealer that the `dealer` test login manages. */
export const TEST_DEALER_ID = getDealerId('pune', 'Gulmohar Motors');

const dealerSchema = z.object({
  name: z.string(),
  brands: z.string(),
  vehicleType: z.enum(vehicleType.enumValues),
  address: z.string(),
  city: z.string(),
  latitude: z.coerce.number(),
  longitude: z.coerce.number(),
  phone: z.string(),
  hours: z.string(),
  verified: z.stringbool(),
});

export async function insertDealers({tx}: SampleContext): Promise<void> {
  const records = z
    .array(dealerSchema)
    .parse(parse(readTextFile('dealers.csv'), {columns: true}));
  await tx.insert(dealers).values(
    records.map(record => ({
      id: getDealerId(record.city, record.name),
      name: record.name,
      brandIds: record.brands
        .split('|')
        .map(brandName => getBrandId(record.vehicleType, brandName)),
      vehicleType: record.vehicleType,
      lat: record.latitude,
      lng: record.longitude,
      addressText: record.address,
      city: record.city,
      phone: record.phone,
      hours: record.hours,
      verified: record.verified,
    })),
  );
}

function getDealerId(city: string, name: string): string {
  return createSampleId(`dealer/${city}/${name}`);
}
