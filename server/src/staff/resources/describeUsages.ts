import type {Transaction} from '../../db/database.js';
import type {Usage} from './Resource.js';

/** Returns text such as `models (3), dealers (1)`, which is empty if no row matches. */
export async function describeUsages(
  tx: Transaction,
  usages: Usage[],
): Promise<string> {
  const descriptions: string[] = [];
  for (const {name, table, condition} of usages) {
    const rowCount = await tx.$count(table, condition);
    if (rowCount > 0) {
      descriptions.push(`${name} (${rowCount})`);
    }
  }
  return descriptions.join(', ');
}
