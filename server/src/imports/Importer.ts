import type {Transaction} from '../db/database.js';
import type {TableFormat, TableRow} from './csv/readTable.js';
import type {ImportChange, ImportReport} from './ImportReport.js';

/** Describes the import at `/staff/imports/<name>`. */
export interface Importer<Values> {
  name: string;
  /** For operation ids. */
  pluralName: string;
  /** The type of record that each row holds. */
  recordType: ImportChange['recordType'];
  format: TableFormat<Values>;
  /** Further template columns, as example cells by heading. */
  extraExamples?: Record<string, string>;
  /** Whether the import uses a column that `format` does not name. */
  usesExtraColumn?(heading: string): boolean;
  /** Only reads. It fills `report`, and returns the function that writes the changes. */
  planImport(
    tx: Transaction,
    rows: Array<TableRow<Values>>,
    report: ImportReport,
  ): Promise<(now: Date) => Promise<void>>;
}
