import {useController, type FieldPathValue} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatIndianNumber} from '../../../domain/formatIndianNumber';
import {formatRupees} from '../../../domain/formatRupees';
import type {
  ListingFieldName,
  ListingFormValues,
} from '../../../domain/listingForm/ListingFormValues';
import {LISTING_LIMITS} from '../../../domain/listingForm/parseListingForm';

const LIMIT_TEXTS = {
  minYear: LISTING_LIMITS.year.minimum,
  maxKm: formatIndianNumber(LISTING_LIMITS.kmDriven.maximum),
  minPrice: formatRupees(LISTING_LIMITS.price.minimum),
  maxPrice: formatRupees(LISTING_LIMITS.price.maximum),
};

export interface ListingField<Value> {
  label: string;
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

/** Binds one field of the surrounding listing form, with its translated label and error. */
export function useListingField<Name extends ListingFieldName>(
  name: Name,
): ListingField<FieldPathValue<ListingFormValues, Name>> {
  const {t} = useTranslation();
  const {field, fieldState} = useController<ListingFormValues, Name>({name});
  const fieldName: ListingFieldName = name;
  const errorKey = fieldState.error?.type === 'refused' ? 'refused' : fieldName;
  return {
    label: t(`sell.fields.${fieldName}`),
    value: field.value,
    error: fieldState.error && t(`sell.errors.${errorKey}`, LIMIT_TEXTS),
    onChange: field.onChange,
    onBlur: field.onBlur,
  };
}
