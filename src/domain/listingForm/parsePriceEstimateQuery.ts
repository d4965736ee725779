import type {ListingFormValues, VehicleFacts} from './ListingFormValues';
import {hasNoNulls, parseVehicleFacts} from './parseListingForm';

export type PriceEstimateQuery = {modelId: string} & VehicleFacts;

/** Null until the form names a catalogue model and all of its facts are valid. */
export function parsePriceEstimateQuery(
  values: ListingFormValues,
  currentYear: number,
): PriceEstimateQuery | null {
  const query = {
    modelId: values.model?.id ?? null,
    ...parseVehicleFacts(values, currentYear),
  };
  return hasNoNulls(query) ? query : null;
}
