import {limits} from '../../api/generated/limits';
import {parseInteger} from '../parseInteger';
import type {
  CatalogueChoice,
  ListingContent,
  ListingFieldName,
  ListingFormValues,
  VehicleFacts,
} from './ListingFormValues';

export const LISTING_LIMITS = limits.CreateListingRequest;

interface ParseResult {
  /** Null while any field is invalid. Photos are checked and uploaded separately. */
  content: Omit<ListingContent, 'photoUrls'> | null;
  /** In the order of the form. */
  invalidFields: ListingFieldName[];
}

export function parseListingForm(
  values: ListingFormValues,
  currentYear: number,
): ParseResult {
  const parsed = {
    brand: parseChoice(values.brand),
    model: parseChoice(values.model),
    ...parseVehicleFacts(values, currentYear),
    city: values.city,
    price: parseInRange(values.price, LISTING_LIMITS.price),
  };
  if (!hasNoNulls(parsed)) {
    const fieldNames = Object.keys(parsed) as (keyof typeof parsed)[];
    const invalidFields = fieldNames.filter(name => parsed[name] === null);
    return {content: null, invalidFields};
  }
  const {brand, model, ...facts} = parsed;
  const content = {
    ...facts,
    vehicleType: values.vehicleType,
    brandId: brand.id,
    customBrandName: brand.id ? null : brand.name,
    modelId: model.id,
    customModelName: model.id ? null : model.name,
    variantId: values.variant?.id ?? null,
    description: values.description.trim(),
    contactPreference: values.contactPreference,
  };
  return {content, invalidFields: []};
}

/** Each fact is null while it is missing or invalid. */
export function parseVehicleFacts(
  values: ListingFormValues,
  currentYear: number,
): {[Name in keyof VehicleFacts]: VehicleFacts[Name] | null} {
  return {
    transmission: values.transmission,
    year: parseInRange(values.year, {
      minimum: LISTING_LIMITS.year.minimum,
      maximum: currentYear,
    }),
    kmDriven: parseInRange(values.kmDriven, LISTING_LIMITS.kmDriven),
    fuel: values.fuel,
    owners: values.owners,
  };
}

function parseChoice(choice: CatalogueChoice | null): CatalogueChoice | null {
  const name = choice?.name.trim();
  return choice && name ? {id: choice.id, name} : null;
}

function parseInRange(
  text: string,
  {minimum, maximum}: {minimum: number; maximum: number},
): number | null {
  const value = parseInteger(text);
  return value !== null && value >= minimum && value <= maximum ? value : null;
}

export function hasNoNulls<Fields extends object>(
  fields: Fields,
): fields is {[Name in keyof Fields]: NonNullable<Fields[Name]>} {
  return !Object.values(fields).includes(null);
}
