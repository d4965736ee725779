import {
  and,
  asc,
  Column,
  eq,
  inArray,
  is,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {z} from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute.js';
import {
  createListParameter,
  createTextSchema,
  idParamsSchema,
  idSchema,
} from '../../http/fieldSchemas.js';
import {mobilePhoneSchema} from '../../http/phoneSchemas.js';
import {
  countMatches,
  createStaffPageSchema,
  staffPageQuerySchema,
} from '../staffPagination.js';
import {loadItem} from './loadItem.js';
import type {Resource} from './Resource.js';

/** `GET /staff/<name>` and `GET /staff/<name>/{id}`. */
export function createReadRoutes(resource: Resource<unknown>): Route[] {
  return [
    createListRoute(resource),
    defineRoute({
      operationId: `getStaff${resource.singularName}`,
      summary: `One record of ${resource.name}`,
      method: 'get',
      path: `/staff/${resource.name}/{id}`,
      access: 'editor',
      params: idParamsSchema,
      response: resource.itemSchema,
      handler: ({context, params}) =>
        loadItem(context.db, resource, params.id, context.clock.now()),
    }),
  ];
}

function createListRoute(resource: Resource<unknown>): Route {
  const sortExpressions: Resource<unknown>['sortExpressions'] = {
    id: resource.table.id,
    ...resource.sortExpressions,
  };
  const listQuerySchema = staffPageQuerySchema.extend({
    sort: z.enum(Object.keys(sortExpressions)).optional(),
    order: z.enum(['asc', 'desc']).default('asc'),
    q: createTextSchema(0, 100).optional(),
    ids: createListParameter(idSchema).optional(),
  });
  const filterShape: object = resource.filterSchema.shape;

  return defineRoute({
    operationId: `listStaff${resource.pluralName}`,
    summary: `A page of ${resource.name}`,
    method: 'get',
    path: `/staff/${resource.name}`,
    access: 'editor',
    query: z.object({...filterShape, ...listQuerySchema.shape}),
    response: createStaffPageSchema(resource.itemSchema),
    async handler({context: {db, clock}, query}) {
      const {offset, limit, sort, order, q, ids, ...filter} = query;
      const now = clock.now();
      const condition = and(
        ...resource.matchFilter(filter, now),
        q ? matchSearchText(resource, q) : undefined,
        ids && inArray(resource.table.id, ids),
      );
      const selectMatches = () =>
        resource.selectItems(db, now).where(condition);
      const sortExpression = sort && sortExpressions[sort];
      const ordering = [
        ...(sortExpression ? [createOrder(sortExpression, order)] : []),
        ...resource.defaultOrder,
        asc(resource.table.id),
      ];
      const page = selectMatches()
        .orderBy(...ordering)
        .limit(limit)
        .offset(offset);
      const [items, totalCount] = await Promise.all([
        // Selecting the ids first computes no field of a row that `offset` skips.
        resource
          .selectItems(db, now)
          .where(
            sql`${resource.table.id} IN (SELECT page.id FROM ${page} AS page)`,
          )
          .orderBy(...ordering),
        countMatches(db, selectMatches()),
      ]);
      return {items, totalCount};
    },
  });
}

/** `DESC NULLS LAST` cannot use an ordinary index, so a NOT NULL column omits it. */
function createOrder(expression: SQLWrapper, order: 'asc' | 'desc'): SQL {
  const isNullable = !is(expression, Column) || !expression.notNull;
  return sql`${expression} ${sql.raw(isNullable ? `${order} NULLS LAST` : order)}`;
}

function matchSearchText(
  {searchColumns, phoneColumn}: Resource<unknown>,
  text: string,
): SQL | undefined {
  const {data: phone} = mobilePhoneSchema.safeParse(text);
  if (phone && phoneColumn) {
    return eq(phoneColumn, phone);
  }
  const searchedText = sql`lower(concat_ws(' ', ${sql.join(searchColumns, sql`, `)}))`;
  return and(
    ...text
      .split(/\s+/)
      .map(word => sql`strpos(${searchedText}, lower(${word})) > 0`),
  );
}
