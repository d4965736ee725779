import {
  maxLength,
  maxValue,
  minValue,
  required,
  type Validator,
} from 'react-admin';
import {formatNumber} from '../../format';

interface Bounds {
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
}

/** Checks a field's entry of the generated `limits`. A `minLength` makes it required. */
export function createValidators(bounds: Bounds): Validator[] {
  const validators: Validator[] = [];
  if (bounds.minLength) {
    validators.push(required());
  }
  if (bounds.maxLength !== undefined) {
    validators.push(maxLength(bounds.maxLength));
  }
  if (bounds.minimum !== undefined) {
    validators.push(
      minValue(
        bounds.minimum,
        `Must be at least ${formatNumber(bounds.minimum)}`,
      ),
    );
  }
  if (bounds.maximum !== undefined) {
    validators.push(
      maxValue(
        bounds.maximum,
        `Must be at most ${formatNumber(bounds.maximum)}`,
      ),
    );
  }
  return validators;
}
