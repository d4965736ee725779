import {stringify} from 'csv-stringify/sync';
import express from 'express';
import {z} from 'zod';
import {createFieldError} from '../http/ApiError.js';
import {defineRoute, type Route} from '../http/defineRoute.js';
import {recordAuditEntry} from '../staff/recordAuditEntry.js';
import {runStaffTransaction} from '../staff/runStaffTransaction.js';
import {booleanParameter} from '../staff/staffFieldSchemas.js';
import {createImportError} from './createImportError.js';
import {readTable, type Column} from './csv/readTable.js';
import type {Importer} from './Importer.js';
import {importChangeSchema, ImportReport} from './ImportReport.js';

const MAX_LISTED_CHANGE_COUNT = 1_000;

const csvParser = {
  contentType: 'text/csv',
  // Any type, since Windows labels a CSV file application/vnd.ms-excel.
  parse: express.raw({type: () => true, limit: '5mb'}),
};

const importResultSchema = z
  .object({
    isDryRun: z.boolean(),
    rowCount: z.int(),
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    changes: z
      .array(importChangeSchema)
      .describe(`The first ${MAX_LISTED_CHANGE_COUNT}`),
    ignoredColumns: z.array(z.string()),
  })
  .meta({id: 'ImportResult'});

export function createImportRoutes<Values>(
  importer: Importer<Values>,
): Route[] {
  return [createUploadRoute(importer), createTemplateRoute(importer)];
}

function createUploadRoute<Values>(importer: Importer<Values>): Route {
  return defineRoute({
    operationId: `import${importer.pluralName}`,
    summary: `Imports every row of a CSV file of ${importer.name}, or none`,
    method: 'post',
    path: `/staff/imports/${importer.name}`,
    access: 'editor',
    query: z.object({dryRun: booleanParameter.optional()}),
    body: z
      .custom<Buffer>(Buffer.isBuffer, 'Must be a CSV file')
      .meta({type: 'string', description: 'At most 5 MB'}),
    bodyParser: csvParser,
    response: importResultSchema,
    async handler({context, user, query: {dryRun = false}, body}) {
      const {rows, rowErrors, extraHeadings} = await readTable(
        body,
        importer.format,
      );
      if (rows.length === 0 && rowErrors.length === 0) {
        throw createFieldError('body', 'REQUIRED', 'No row follows the header');
      }
      return runStaffTransaction(context, async tx => {
        const report = new ImportReport();
        const writeChanges = await importer.planImport(tx, rows, report);
        if (rowErrors.length > 0 || report.rowErrors.length > 0) {
          throw createImportError([...rowErrors, ...report.rowErrors]);
        }
        const counts = countRows(report, importer.recordType, rows.length);
        if (!dryRun) {
          await writeChanges(context.clock.now());
          await recordAuditEntry(context, tx, {
            actorId: user.id,
            action: 'import',
            resource: importer.name,
            recordId: 'import',
            recordLabel: `CSV file of ${importer.name}`,
            newValues: counts,
          });
        }
        return {
          isDryRun: dryRun,
          ...counts,
          changes: report.changes.slice(0, MAX_LISTED_CHANGE_COUNT),
          ignoredColumns: extraHeadings.filter(
            heading => !importer.usesExtraColumn?.(heading),
          ),
        };
      });
    },
  });
}

function countRows(
  {changes}: ImportReport,
  recordType: Importer<unknown>['recordType'],
  rowCount: number,
): Record<`${'row' | 'created' | 'updated' | 'unchanged'}Count`, number> {
  const rowChanges = changes.filter(change => change.recordType === recordType);
  const creations = rowChanges.filter(change => change.action === 'create');
  return {
    rowCount,
    createdCount: creations.length,
    updatedCount: rowChanges.length - creations.length,
    unchangedCount: rowCount - rowChanges.length,
  };
}

function createTemplateRoute<Values>(importer: Importer<Values>): Route {
  const columns = Object.values<Column>(importer.format.columns);
  const exampleRow = {
    ...Object.fromEntries(
      columns.map(({heading, example}) => [heading, example]),
    ),
    ...importer.extraExamples,
  };
  return defineRoute({
    operationId: `get${importer.pluralName}Template`,
    summary: `A CSV file with the ${importer.name} headings and one example row`,
    method: 'get',
    path: `/staff/imports/${importer.name}/template`,
    access: 'editor',
    responseContentType: 'text/csv',
    async handler({response}) {
      // The BOM makes Excel read the file, and save it again, as UTF-8.
      response
        .attachment(`pahiya-${importer.name}.csv`)
        .send(stringify([exampleRow], {header: true, bom: true}));
    },
  });
}
