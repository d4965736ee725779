import {formatIndianNumber} from './formatIndianNumber';

/** Only a quantity gets digit grouping: a whole number without a unit may be a year. */
export function formatSpecValue({
  value,
  unit,
}: {
  value: string;
  unit: string;
}): string {
  if (unit === '') {
    return value;
  }
  return `${/^[1-9]\d{3,8}$/.test(value) ? formatIndianNumber(Number(value)) : value} ${unit}`;
}
