import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {AppContext} from '../../context.js';
import {getViolatedConstraint} from '../../db/databaseErrors.js';
import {ApiError} from '../../http/ApiError.js';
import {defineRoute, type Route} from '../../http/defineRoute.js';
import {idParamsSchema} from '../../http/fieldSchemas.js';
import {assertVersion} from '../assertVersion.js';
import {largeJsonParser} from '../largeJsonParser.js';
import {recordAuditEntry} from '../recordAuditEntry.js';
import {runStaffTransaction} from '../runStaffTransaction.js';
import {describeUsages} from './describeUsages.js';
import {loadItem} from './loadItem.js';
import type {Resource, ResourceWriter} from './Resource.js';

type VersionedItem = Record<string, unknown> & {version: number};

/** `POST /staff/<name>`, and `PUT` and `DELETE /staff/<name>/{id}`. */
export function createWriteRoutes<
  Item extends VersionedItem,
  Input extends object,
>(
  resource: Resource<Item>,
  writer: ResourceWriter<NoInfer<Item>, Input>,
): Route[] {
  const path = `/staff/${resource.name}`;
  return [
    defineRoute({
      operationId: `createStaff${resource.singularName}`,
      summary: `Adds a record to ${resource.name}`,
      method: 'post',
      path,
      access: 'editor',
      body: writer.createSchema,
      bodyParser: largeJsonParser,
      response: resource.itemSchema,
      status: 201,
      handler: ({context, user, body}) =>
        saveItem(context, resource, writer, {
          editorId: user.id,
          id: randomUUID(),
          input: body,
        }),
    }),
    defineRoute({
      operationId: `updateStaff${resource.singularName}`,
      summary: `Replaces a record of ${resource.name} that is still at expectedVersion`,
      method: 'put',
      path: `${path}/{id}`,
      access: 'editor',
      params: idParamsSchema,
      body: writer.updateSchema,
      bodyParser: largeJsonParser,
      response: resource.itemSchema,
      handler: ({context, user, params, body}) =>
        saveItem(context, resource, writer, {
          editorId: user.id,
          id: params.id,
          input: body,
          expectedVersion: body.expectedVersion,
        }),
    }),
    defineRoute({
      operationId: `deleteStaff${resource.singularName}`,
      summary: `Deletes a record of ${resource.name} that nothing uses`,
      method: 'delete',
      path: `${path}/{id}`,
      access: 'editor',
      params: idParamsSchema,
      handler: ({context, user, params}) =>
        deleteItem(context, resource, writer, {
          editorId: user.id,
          id: params.id,
        }),
    }),
  ];
}

/** Creates the record, or updates it if `expectedVersion` is given. */
async function saveItem<Item extends VersionedItem, Input extends object>(
  context: AppContext,
  resource: Resource<Item>,
  writer: ResourceWriter<Item, Input>,
  change: {
    editorId: string;
    id: string;
    input: Input;
    expectedVersion?: number;
  },
): Promise<Item> {
  const {editorId, id, expectedVersion = 0} = change;
  const input =
    (await writer.prepareInput?.(context, change.input, editorId)) ??
    change.input;
  const now = context.clock.now();

  return runStaffTransaction(context, async tx => {
    const previousItem = expectedVersion
      ? await loadItem(tx, resource, id, now)
      : undefined;
    assertVersion(previousItem?.version ?? 0, expectedVersion);
    await writer
      .saveRecord(
        tx,
        {...input, id, version: expectedVersion + 1},
        {context, previousItem},
      )
      .catch((error: unknown) => {
        throw toDuplicateError(error, writer.uniqueIndex);
      });
    const item = await loadItem(tx, resource, id, now);
    await recordAuditEntry(context, tx, {
      actorId: editorId,
      action: previousItem ? 'update' : 'create',
      resource: resource.name,
      recordId: id,
      recordLabel: writer.getLabel(item),
      previousValues: previousItem,
      newValues: Object.fromEntries(
        Object.keys(input).map(fieldName => [fieldName, item[fieldName]]),
      ),
    });
    return item;
  });
}

function deleteItem<Item, Input>(
  context: AppContext,
  resource: Resource<Item>,
  writer: ResourceWriter<Item, Input>,
  {editorId, id}: {editorId: string; id: string},
): Promise<void> {
  return runStaffTransaction(context, async tx => {
    const item = await loadItem(tx, resource, id, context.clock.now());
    const label = writer.getLabel(item);
    const isRecord = eq(resource.table.id, id);
    // Holds back users' writes that would reference the record after the count.
    await tx.select().from(resource.table).where(isRecord).for('update');
    const usageText = await describeUsages(tx, writer.listUsages?.(id) ?? []);
    if (usageText) {
      throw new ApiError('RECORD_IN_USE', `${label} is used by ${usageText}`);
    }
    await tx.delete(resource.table).where(isRecord);
    await recordAuditEntry(context, tx, {
      actorId: editorId,
      action: 'delete',
      resource: resource.name,
      recordId: id,
      recordLabel: label,
    });
  });
}

function toDuplicateError(
  error: unknown,
  uniqueIndex: ResourceWriter<unknown, unknown>['uniqueIndex'],
): unknown {
  if (!uniqueIndex || getViolatedConstraint(error) !== uniqueIndex.name) {
    return error;
  }
  const {fieldName, message} = uniqueIndex;
  return new ApiError('ALREADY_EXISTS', message, {
    fieldErrors: {[fieldName]: {errorCode: 'INVALID', message}},
  });
}
