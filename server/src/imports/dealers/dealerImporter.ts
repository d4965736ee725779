import {randomUUID} from 'node:crypto';
import {brands} from '../../db/schema/catalogue.js';
import {cities} from '../../db/schema/cities.js';
import {dealers} from '../../db/schema/dealers.js';
import {upsertRows} from '../../db/upsertRows.js';
import type {TableRow} from '../csv/readTable.js';
import {toNameKey} from '../csv/textKeys.js';
import type {Importer} from '../Importer.js';
import type {DisplayValues, ImportReport} from '../ImportReport.js';
import {iterateInBatches} from '../iterateInBatches.js';
import {createCityFinder} from './createCityFinder.js';
import {dealerFormat, type DealerValues} from './dealerFormat.js';

type Dealer = typeof dealers.$inferSelect;

const {columns} = dealerFormat;

export const dealerImporter: Importer<DealerValues> = {
  name: 'dealers',
  pluralName: 'Dealers',
  recordType: 'dealer',
  format: dealerFormat,

  async planImport(tx, rows, report) {
    const findCity = createCityFinder(await tx.select().from(cities));
    const storedBrands = await tx.select().from(brands);
    const brandIdsByKey = new Map(
      storedBrands.map(row => [toNameKey(row.vehicleType, row.name), row.id]),
    );
    const brandNamesById = new Map(storedBrands.map(row => [row.id, row.name]));
    const storedDealers = await tx.select().from(dealers);
    const storedDealersByKey = new Map(
      storedDealers.map(row => [toNameKey(row.city, row.name), row]),
    );
    const changedDealers: Dealer[] = [];

    for await (const row of iterateInBatches(rows)) {
      const {rowNumber} = row;
      const {brandNames, cityName, ...values} = row.values;
      const brandIds = resolveBrandIds(row, brandIdsByKey, report);
      const city = findCity(cityName, values);
      if (!city) {
        const message = `"${cityName}" is not in the list of cities`;
        report.addError(rowNumber, columns.cityName.heading, message);
        continue;
      }
      const key = toNameKey(city.id, values.name);
      if (report.checkDuplicate(key, row, columns.name.heading)) {
        continue;
      }
      const stored = storedDealersByKey.get(key);
      const dealer: Dealer = {
        ...values,
        id: stored?.id ?? randomUUID(),
        name: stored?.name ?? values.name,
        city: city.id,
        brandIds,
        loginPhone: values.loginPhone ?? stored?.loginPhone ?? null,
        version: (stored?.version ?? 0) + 1,
      };
      const hasChanged = report.addChange(
        {
          rowNumber,
          recordType: 'dealer',
          label: `${dealer.name}, ${city.name}`,
        },
        stored && toDisplayValues(stored, brandNamesById),
        toDisplayValues(dealer, brandNamesById),
      );
      if (hasChanged) {
        changedDealers.push(dealer);
      }
    }

    return () => upsertRows(tx, dealers, changedDealers);
  },
};

function resolveBrandIds(
  {rowNumber, values: {brandNames, vehicleType}}: TableRow<DealerValues>,
  brandIdsByKey: Map<string, string>,
  report: ImportReport,
): string[] {
  const brandIds = new Set<string>();
  for (const brandName of brandNames) {
    const brandId = brandIdsByKey.get(toNameKey(vehicleType, brandName));
    if (brandId) {
      brandIds.add(brandId);
    } else {
      const message = `"${brandName}" is not a ${vehicleType} brand in the catalogue`;
      report.addError(rowNumber, columns.brandNames.heading, message);
    }
  }
  return [...brandIds];
}

function toDisplayValues(
  dealer: Dealer,
  brandNamesById: Map<string, string>,
): DisplayValues {
  const brandNames = dealer.brandIds.map(id => brandNamesById.get(id));
  return {
    [columns.brandNames.heading]: brandNames.sort().join(', '),
    [columns.vehicleType.heading]: dealer.vehicleType,
    [columns.addressText.heading]: dealer.addressText,
    [columns.lat.heading]: dealer.lat,
    [columns.lng.heading]: dealer.lng,
    [columns.phone.heading]: dealer.phone,
    [columns.loginPhone.heading]: dealer.loginPhone,
    [columns.hours.heading]: dealer.hours,
    [columns.verified.heading]: dealer.verified ? 'yes' : 'no',
  };
}
