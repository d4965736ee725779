import {parseInteger} from './parseInteger';

/** An absent bound is unlimited. */
export interface Range {
  minimum?: number;
  maximum?: number;
}

type BoundName = keyof Range;

type RangeResult =
  {range: Range} | {invalidBound: BoundName; cause: 'outOfRange' | 'reversed'};

/** Parses two typed bounds, either of which may be blank. */
export function parseRange(
  texts: Record<BoundName, string>,
  allowedRange: Required<Range>,
): RangeResult {
  const range: Range = {};
  for (const boundName of ['minimum', 'maximum'] as const) {
    if (texts[boundName].trim() === '') {
      continue;
    }
    const value = parseInteger(texts[boundName]);
    if (
      value === null ||
      value < allowedRange.minimum ||
      value > allowedRange.maximum
    ) {
      return {invalidBound: boundName, cause: 'outOfRange'};
    }
    range[boundName] = value;
  }
  const {minimum = -Infinity, maximum = Infinity} = range;
  return minimum > maximum
    ? {invalidBound: 'maximum', cause: 'reversed'}
    : {range};
}
