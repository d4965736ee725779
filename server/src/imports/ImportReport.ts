import {isDeepStrictEqual} from 'node:util';
import {z} from 'zod';
import type {RowError} from '../http/errorSchemas.js';
import type {TableRow} from './csv/readTable.js';

export const importChangeSchema = z
  .object({
    rowNumber: z.int(),
    action: z.enum(['create', 'update']),
    recordType: z.enum(['brand', 'model', 'variant', 'dealer']),
    label: z.string(),
    fields: z
      .array(
        z.object({
          name: z.string().describe('The column heading'),
          from: z.string().nullable(),
          to: z.string(),
        }),
      )
      .describe('Empty for a new record'),
  })
  .meta({id: 'ImportChange'});

export type ImportChange = z.infer<typeof importChangeSchema>;

export type DisplayValues = Record<string, string | number | null>;

type ChangeTarget = Pick<ImportChange, 'rowNumber' | 'recordType' | 'label'>;

/** What an import would change, and why it cannot. */
export class ImportReport {
  readonly changes: ImportChange[] = [];
  readonly rowErrors: RowError[] = [];
  private readonly firstRowsByKey = new Map<string, TableRow<unknown>>();

  addError(rowNumber: number, column: string, message: string): void {
    this.rowErrors.push({rowNumber, column, message});
  }

  /** True if an earlier row has `recordKey`; an error unless the two rows agree. */
  checkDuplicate(
    recordKey: string,
    row: TableRow<unknown>,
    column: string,
  ): boolean {
    const firstRow = this.firstRowsByKey.get(recordKey);
    if (!firstRow) {
      this.firstRowsByKey.set(recordKey, row);
      return false;
    }
    if (!isDeepStrictEqual({...firstRow, rowNumber: row.rowNumber}, row)) {
      this.addError(
        row.rowNumber,
        column,
        `Row ${firstRow.rowNumber} has the same record with other values`,
      );
    }
    return true;
  }

  addCreation(target: ChangeTarget): void {
    this.changes.push({...target, action: 'create', fields: []});
  }

  /**
   * Compares a record's values by heading; `previousValues` is undefined for a new
   * record. Returns whether the record must be written.
   */
  addChange(
    target: ChangeTarget,
    previousValues: DisplayValues | undefined,
    newValues: DisplayValues,
  ): boolean {
    if (!previousValues) {
      this.addCreation(target);
      return true;
    }
    const fields = Object.entries(newValues)
      .filter(([name, value]) => value !== previousValues[name])
      .map(([name, value]) => ({
        name,
        from: previousValues[name]?.toString() ?? null,
        to: String(value),
      }));
    if (fields.length > 0) {
      this.changes.push({...target, action: 'update', fields});
    }
    return fields.length > 0;
  }
}
