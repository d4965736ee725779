import {stringify} from 'csv-stringify/sync';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {z} from 'zod';
import {ApiError} from '../../src/http/ApiError.js';
import {readTable} from '../../src/imports/csv/readTable.js';

const format = {
  rowSchema: z.object({name: z.string(), city: z.string()}),
  columns: {
    name: {heading: 'Dealer name', example: ''},
    city: {heading: 'City', example: ''},
  },
};

function readText(text: string, encoding: BufferEncoding = 'utf8') {
  return readTable(Buffer.from(text, encoding), format);
}

const cellArbitrary = fc
  .string({unit: fc.constantFrom(...'aZ9é,;|"क'), maxLength: 8})
  .map(text => `x${text}`);

test('every way of saving a table yields the same values', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({name: cellArbitrary, city: cellArbitrary})),
      fc.record({
        delimiter: fc.constantFrom(',', ';', '\t'),
        record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
        quoted: fc.boolean(),
      }),
      fc.constantFrom<[string, BufferEncoding]>(
        ['', 'utf8'],
        ['\uFEFF', 'utf8'],
        ['\uFEFF', 'utf16le'],
      ),
      fc.constantFrom([], [['Dealers, March'], ['']]),
      fc.constantFrom('Dealer name', ' DEALER_NAME '),
      async (records, options, [bom, encoding], titleRows, heading) => {
        const text = stringify(
          [
            ...titleRows,
            ['city', heading],
            ...records.flatMap(({name, city}) => [
              [city, name],
              ['', ''],
            ]),
          ],
          options,
        );

        const {rows} = await readText(bom + text, encoding);

        expect(rows.map(row => row.values)).toEqual(records);
      },
    ),
  );
});

test('any bytes are either read or refused with an API error', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async bytes => {
      const content = Buffer.concat([Buffer.from('City,Dealer name\n'), bytes]);
      try {
        expect((await readTable(content, format)).extraHeadings).toEqual([]);
      } catch (error) {
        expect(error).toBeInstanceOf(ApiError);
      }
    }),
  );
});

test("an error has the spreadsheet's row number", async () => {
  const {rowErrors} = await readText(
    'Title\n\nDealer name,City\n"A\nB",Pune\n\nC,',
  );

  expect(rowErrors).toEqual([
    {rowNumber: 6, column: 'City', message: 'The cell is empty'},
  ]);
});

test.each([
  ['an unquoted separator', 'Shah, Sons,Pune', 'more cells than the header'],
  ['a formula error', '#REF!,Pune', 'spreadsheet error'],
  ['Windows-1252 text', 'Café,Pune', 'Save the file as CSV UTF-8'],
])('a row with %s is refused', async (_title, line, expectedText) => {
  const {rowErrors} = await readText(`Dealer name,City\n${line}`, 'latin1');

  expect(rowErrors[0].message).toContain(expectedText);
});

test.each([
  ['no header', 'A,Pune', 'No header row'],
  ['a repeated column', 'Dealer name,City,CITY', 'City: The column appears'],
  ['an unclosed quote', 'Dealer name,City\n"A,Pune', 'Row 2: A quotation mark'],
  ['too many rows', `Dealer name,City${'\nA,B'.repeat(20_001)}`, '20000 rows'],
])('a file with %s is refused', async (_title, text, expectedText) => {
  await expect(readText(text)).rejects.toThrow(expectedText);
});
