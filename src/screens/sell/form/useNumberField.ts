import type {ComponentProps} from 'react';
import type {TextField} from '../../../components/TextField';
import {formatIndianNumber} from '../../../domain/formatIndianNumber';
import {parseInteger} from '../../../domain/parseInteger';
import {useListingField} from './useListingField';

/** Leaves room for pasted text such as `Rs. 5,00,00,000/-`. */
const MAX_TEXT_LENGTH = 20;

/** Returns the `TextField` props of a numeric field, which is reformatted on blur. */
export function useNumberField(
  name: 'year' | 'kmDriven' | 'price',
): ComponentProps<typeof TextField> {
  const {onChange, onBlur, ...field} = useListingField(name);
  const formatNumber = name === 'year' ? String : formatIndianNumber;
  return {
    ...field,
    keyboardType: 'number-pad',
    returnKeyType: 'done',
    maxLength: MAX_TEXT_LENGTH,
    onChangeText: onChange,
    onBlur: () => {
      const value = parseInteger(field.value);
      if (value !== null && formatNumber(value) !== field.value) {
        onChange(formatNumber(value));
      }
      onBlur();
    },
  };
}
