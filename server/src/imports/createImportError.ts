import {ApiError} from '../http/ApiError.js';
import type {RowError} from '../http/errorSchemas.js';

const MAX_LISTED_ERROR_COUNT = 200;
const MAX_QUOTED_ERROR_COUNT = 5;

/** A 422 whose message quotes the first errors, and whose `rowErrors` lists more. */
export function createImportError(allErrors: RowError[]): ApiError {
  const rowErrors = allErrors
    .toSorted((left, right) => left.rowNumber - right.rowNumber)
    .slice(0, MAX_LISTED_ERROR_COUNT);
  const descriptions = rowErrors
    .slice(0, MAX_QUOTED_ERROR_COUNT)
    .map(
      ({rowNumber, column, message}) =>
        `Row ${rowNumber}${column ? `, ${column}` : ''}: ${message}.`,
    );
  const noun = allErrors.length === 1 ? 'error' : 'errors';
  return new ApiError(
    'VALIDATION_FAILED',
    `Nothing was imported; the file has ${allErrors.length} ${noun}. ${descriptions.join(' ')}`,
    {rowErrors},
  );
}
