import {formatNumber} from '../../format';

/** Formats the `total` of a loaded list, which the API omits above 10,000. */
export function formatTotal(total: number | undefined): string {
  return total === undefined ? '10,000+' : formatNumber(total);
}
