import {isDeepStrictEqual} from 'node:util';
import type {z} from 'zod';
import type {RowError} from '../../http/errorSchemas.js';
import {createImportError} from '../createImportError.js';
import {iterateInBatches} from '../iterateInBatches.js';
import {readRecords} from './readRecords.js';
import {toKeyword} from './textKeys.js';

const MAX_COLUMN_COUNT = 300;
const MAX_HEADING_LENGTH = 200;
const QUOTED_TEXT_LENGTH = 40;
const UNDECODABLE_PATTERN = /[\p{Control}\uFFFD]/u;
const FORMULA_ERROR_PATTERN = /^#(?:REF!|VALUE!|NAME\?|DIV\/0!|NUM!|#+)$/;

export interface Column {
  heading: string;
  aliases?: string[];
  isOptional?: boolean;
  /** The cell in the template's example row. */
  example: string;
}

export interface TableFormat<Values> {
  columns: Record<keyof Values, Column>;
  /** Receives the text of each non-empty cell under its key in `columns`. */
  rowSchema: z.ZodType<Values>;
}

export interface TableRow<Values> {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  values: Values;
  /** The non-empty cells of the columns that the format does not name. */
  extraCells: Array<{heading: string; text: string}>;
}

export interface Table<Values> {
  /** The valid rows. */
  rows: Array<TableRow<Values>>;
  rowErrors: RowError[];
  extraHeadings: string[];
}

/** A column of the file; `key` is set if the format names it. */
interface FileColumn {
  heading: string;
  key?: string;
}

/** Throws a 422 if the header is unusable, and otherwise collects each row's errors. */
export async function readTable<Values>(
  content: Buffer,
  format: TableFormat<Values>,
): Promise<Table<Values>> {
  const formatColumns = Object.entries<Column>(format.columns);
  const columnsByKeyword = new Map(
    formatColumns.flatMap(([key, {heading, aliases = []}]) =>
      [heading, ...aliases].map(text => [toKeyword(text), {heading, key}]),
    ),
  );
  const {records, headerIndex} = await readRecords(content, text =>
    columnsByKeyword.has(toKeyword(text)),
  );
  const headings = records[headerIndex] ?? [];
  const fileColumns: FileColumn[] = headings
    .slice(0, headings.findLastIndex(Boolean) + 1)
    .map(heading => columnsByKeyword.get(toKeyword(heading)) ?? {heading});
  assertValidHeader(fileColumns, formatColumns, headerIndex + 1);

  const table: Table<Values> = {
    rows: [],
    rowErrors: [],
    extraHeadings: fileColumns
      .filter(({key, heading}) => heading && !key)
      .map(({heading}) => heading),
  };
  for await (const [index, cells] of iterateInBatches(records.entries())) {
    const isRepeatedHeader = isDeepStrictEqual(cells, headings);
    if (index > headerIndex && cells.some(Boolean) && !isRepeatedHeader) {
      readRow(table, format, fileColumns, cells, index + 1);
    }
  }
  return table;
}

function assertValidHeader(
  fileColumns: FileColumn[],
  formatColumns: Array<[string, Column]>,
  rowNumber: number,
): void {
  const headings = fileColumns.map(({heading}) => heading).filter(Boolean);
  if (
    fileColumns.length > MAX_COLUMN_COUNT ||
    headings.some(heading => heading.length > MAX_HEADING_LENGTH)
  ) {
    const message = `A file can have ${MAX_COLUMN_COUNT} columns at most, with headings of up to ${MAX_HEADING_LENGTH} characters`;
    throw createImportError([{rowNumber, column: null, message}]);
  }
  const rowErrors: RowError[] = [];
  for (const [, {heading: column, isOptional}] of formatColumns) {
    if (!isOptional && !headings.includes(column)) {
      rowErrors.push({rowNumber, column, message: 'The column is missing'});
    }
  }
  const keys = headings.map(heading => heading.toLowerCase());
  for (const [index, column] of headings.entries()) {
    const message =
      keys.indexOf(column.toLowerCase()) < index
        ? 'The column appears twice'
        : findTextFault(column);
    if (message) {
      rowErrors.push({rowNumber, column, message});
    }
  }
  if (rowErrors.length > 0) {
    throw createImportError(rowErrors);
  }
}

/** Adds the row to `table.rows`, or its errors to `table.rowErrors`. */
function readRow<Values>(
  table: Table<Values>,
  format: TableFormat<Values>,
  fileColumns: FileColumn[],
  cells: string[],
  rowNumber: number,
): void {
  const addError = (column: string | null, message: string): void => {
    table.rowErrors.push({rowNumber, column, message});
  };
  if (cells.slice(fileColumns.length).some(Boolean)) {
    return addError(
      null,
      'The row has more cells than the header. Put quotation marks around a value that contains the separator',
    );
  }

  const textsByKey: Record<string, string> = {};
  const extraCells: TableRow<Values>['extraCells'] = [];
  for (const [index, {heading, key}] of fileColumns.entries()) {
    const text = cells[index] ?? '';
    const fault = findTextFault(text);
    if (fault) {
      return addError(heading, fault);
    } else if (text && key) {
      textsByKey[key] = text;
    } else if (text) {
      extraCells.push({heading, text});
    }
  }

  const result = format.rowSchema.safeParse(textsByKey, {error: describeIssue});
  if (result.success) {
    table.rows.push({rowNumber, values: result.data, extraCells});
    return;
  }
  for (const {path, message} of result.error.issues) {
    const key = String(path[0]);
    const text = textsByKey[key]?.slice(0, QUOTED_TEXT_LENGTH);
    addError(
      fileColumns.find(column => column.key === key)?.heading ?? null,
      text ? `"${text}": ${message}` : 'The cell is empty',
    );
  }
}

function findTextFault(text: string): string | undefined {
  if (UNDECODABLE_PATTERN.test(text)) {
    return 'The text has unreadable characters. Save the file as CSV UTF-8';
  }
  return FORMULA_ERROR_PATTERN.test(text)
    ? `"${text}" is a spreadsheet error, not a value`
    : undefined;
}

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  const suffix = issue.origin === 'string' ? ' characters' : '';
  if (issue.code === 'too_small') {
    return `Must be at least ${issue.minimum}${suffix}`;
  }
  return issue.code === 'too_big'
    ? `Must be at most ${issue.maximum}${suffix}`
    : undefined;
}
