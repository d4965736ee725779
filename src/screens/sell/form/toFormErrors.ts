import type {ApiFailure} from '../../../api/ApiFailure';
import type {
  ListingContent,
  ListingFieldName,
} from '../../../domain/listingForm/ListingFormValues';

/** In the order of the form. */
const FIELD_NAMES: Record<keyof ListingContent, ListingFieldName | null> = {
  vehicleType: null,
  brandId: 'brand',
  customBrandName: 'brand',
  modelId: 'model',
  customModelName: 'model',
  variantId: 'variant',
  transmission: 'transmission',
  year: 'year',
  kmDriven: 'kmDriven',
  fuel: 'fuel',
  owners: 'owners',
  city: 'city',
  price: 'price',
  photoUrls: 'photos',
  description: 'description',
  contactPreference: null,
};

interface FormError {
  name: ListingFieldName;
  /** `invalid` breaks a rule that the form also knows; `refused` breaks any other. */
  type: 'invalid' | 'refused';
}

/** Maps a 422's `fieldErrors` to the fields that can show an error. */
export function toFormErrors({fieldErrors = {}}: ApiFailure): FormError[] {
  return Object.entries(FIELD_NAMES).flatMap(([requestField, name]) => {
    const errorCode = fieldErrors[requestField]?.errorCode;
    if (!name || !errorCode) {
      return [];
    }
    const isRefused = errorCode === 'INVALID' || errorCode === 'NOT_FOUND';
    return {name, type: isRefused ? 'refused' : 'invalid'};
  });
}
