import type {AppContext} from '../../context.js';
import type {Transaction} from '../../db/database.js';
import {defineRoute, type Route} from '../../http/defineRoute.js';
import {idParamsSchema} from '../../http/fieldSchemas.js';
import {recordAuditEntry} from '../recordAuditEntry.js';
import {runStaffTransaction} from '../runStaffTransaction.js';
import {loadItem} from './loadItem.js';
import type {Resource} from './Resource.js';

interface ResourceAction<Item> {
  /** A verb in camel case; the path has it in kebab case. */
  name: string;
  summary: string;
  getLabel(item: Item): string;
  apply(
    tx: Transaction,
    item: Item,
    details: {context: AppContext; editorId: string},
  ): Promise<void>;
}

/** `POST /staff/<name>/{id}/<action>`, which answers with the changed record. */
export function createActionRoute<Item extends Record<string, unknown>>(
  resource: Resource<Item>,
  action: ResourceAction<Item>,
): Route {
  const pathSegment = action.name.replace(/[A-Z]/g, '-$&').toLowerCase();
  return defineRoute({
    operationId: `${action.name}${resource.singularName}`,
    summary: action.summary,
    method: 'post',
    path: `/staff/${resource.name}/{id}/${pathSegment}`,
    access: 'editor',
    params: idParamsSchema,
    response: resource.itemSchema,
    handler: ({context, user, params: {id}}) =>
      runStaffTransaction(context, async tx => {
        const now = context.clock.now();
        const previousItem = await loadItem(tx, resource, id, now);
        await action.apply(tx, previousItem, {context, editorId: user.id});
        const item = await loadItem(tx, resource, id, now);
        await recordAuditEntry(context, tx, {
          actorId: user.id,
          action: action.name,
          resource: resource.name,
          recordId: id,
          recordLabel: action.getLabel(item),
          previousValues: previousItem,
          newValues: item,
        });
        return item;
      }),
  });
}
