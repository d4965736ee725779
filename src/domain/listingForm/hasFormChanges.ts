import {parseInteger} from '../parseInteger';
import type {CatalogueChoice, ListingFormValues} from './ListingFormValues';

/** Ignores what the server would not store: digit grouping, outer spaces, upload state. */
export function hasFormChanges(
  values: ListingFormValues,
  initialValues: ListingFormValues,
): boolean {
  return serializeValues(values) !== serializeValues(initialValues);
}

function serializeValues(values: ListingFormValues): string {
  return JSON.stringify([
    values.vehicleType,
    [values.brand, values.model, values.variant].map(normalizeChoice),
    [values.year, values.kmDriven, values.price].map(normalizeNumber),
    values.transmission,
    values.fuel,
    values.owners,
    values.city,
    values.photos.map(photo => photo.id),
    values.description.trim(),
    values.contactPreference,
  ]);
}

function normalizeChoice(choice: CatalogueChoice | null): string | null {
  return choice && (choice.id ?? choice.name.trim());
}

function normalizeNumber(text: string): number | string {
  return parseInteger(text) ?? text.trim();
}
