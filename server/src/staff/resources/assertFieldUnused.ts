import type {Transaction} from '../../db/database.js';
import {createFieldError} from '../../http/ApiError.js';
import {describeUsages} from './describeUsages.js';
import type {Usage} from './Resource.js';

/** Refuses a change to `fieldName` while other rows depend on its value. */
export async function assertFieldUnused(
  tx: Transaction,
  fieldName: string,
  usages: Usage[],
): Promise<void> {
  const usageText = await describeUsages(tx, usages);
  if (usageText) {
    throw createFieldError(
      fieldName,
      'INVALID',
      `Cannot change while the record is used by ${usageText}`,
    );
  }
}
