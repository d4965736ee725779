import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {CsvError, parse} from 'csv-parse/sync';
import {createFieldError} from '../../http/ApiError.js';
import {createImportError} from '../createImportError.js';
import {iterateInBatches} from '../iterateInBatches.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_ROW_COUNT = 20_000;
const MAX_ROW_BYTES = 100_000;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]+/g;

/**
 * Splits `content` into trimmed cells, one record for each spreadsheet row. The header
 * is the row with the most known headings, and it decides the delimiter.
 */
export async function readRecords(
  content: Buffer,
  isKnownHeading: (text: string) => boolean,
): Promise<{records: string[][]; headerIndex: number}> {
  // The WHATWG decode algorithm: a byte order mark overrides UTF-8.
  const text = legacyHookDecode(content, 'utf-8');
  const [header] = DELIMITERS.flatMap(delimiter =>
    parseRecords(text, delimiter, HEADER_SEARCH_ROW_COUNT).records.map(
      (cells, index) => ({
        delimiter,
        index,
        headingCount: cells.map(normalizeCell).filter(isKnownHeading).length,
      }),
    ),
  ).sort((left, right) => right.headingCount - left.headingCount);
  if (!header || header.headingCount < 2) {
    throw createFieldError(
      'body',
      'INVALID',
      `No header row was found in the first ${HEADER_SEARCH_ROW_COUNT} rows. Use the template's headings, and save the file as CSV UTF-8`,
    );
  }

  const lastRowNumber = header.index + 1 + MAX_ROW_COUNT;
  const {records, isMalformed} = parseRecords(
    text,
    header.delimiter,
    lastRowNumber + 1,
  );
  if (isMalformed) {
    const message = `A quotation mark is not closed, or the row is longer than ${MAX_ROW_BYTES} bytes`;
    throw createImportError([
      {rowNumber: records.length + 1, column: null, message},
    ]);
  }
  if (records.length > lastRowNumber) {
    const message = `A file can have ${MAX_ROW_COUNT} rows at most. Split it`;
    throw createImportError([
      {rowNumber: records.length, column: null, message},
    ]);
  }
  const normalizedRecords: string[][] = [];
  for await (const cells of iterateInBatches(records)) {
    normalizedRecords.push(cells.map(normalizeCell));
  }
  return {records: normalizedRecords, headerIndex: header.index};
}

/** If `isMalformed` is set, `records` holds the rows before the malformed one. */
function parseRecords(
  text: string,
  delimiter: string,
  maxRecordCount: number,
): {records: string[][]; isMalformed: boolean} {
  const records: string[][] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      max_record_size: MAX_ROW_BYTES,
      to: maxRecordCount,
      on_record(cells: string[]) {
        records.push(cells);
        return null;
      },
    });
    return {records, isMalformed: false};
  } catch (error) {
    if (error instanceof CsvError) {
      return {records, isMalformed: true};
    }
    throw error;
  }
}

/** Also removes the markers that make a spreadsheet keep a number as text. */
function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH_PATTERN, characters => characters.normalize('NFKC'))
    .replace(/[\u200B\u200E\u200F\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="([^"]*)"$/, '$1')
    .replace(/^'(?=[+\d][\d .-]*$)/, '');
}
