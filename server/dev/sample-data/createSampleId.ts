import {createHash} from 'node:crypto';

/** A UUID that depends only on `key`, such as `car/hyundai/creta`. */
export function createSampleId(key: string): string {
  const hex = createHash('sha256').update(key).digest('hex');
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `4${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}
