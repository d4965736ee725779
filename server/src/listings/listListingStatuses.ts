import {and, sql} from 'drizzle-orm';
import {z} from 'zod';
import {listings} from '../db/schema/listings.js';
import {defineRoute} from '../http/defineRoute.js';
import {createListParameter, idSchema} from '../http/fieldSchemas.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {getListingStatus} from './listingLifecycle.js';
import {isListingPublic} from './listingQueries.js';
import {listingSummarySchema} from './listingSchemas.js';

const statusEntrySchema = listingSummarySchema
  .pick({id: true, status: true, price: true})
  .meta({id: 'ListingStatusEntry'});

const getStatement = memoizeByContext(({db}) =>
  db
    .select({
      id: listings.id,
      status: listings.status,
      price: listings.price,
      expiresAt: listings.expiresAt,
    })
    .from(listings)
    .where(
      and(
        sql`${listings.id} = ANY (${sql.placeholder('ids')}::uuid[])`,
        isListingPublic,
      ),
    )
    .orderBy(listings.id)
    .prepare('select_listing_statuses'),
);

export const listListingStatuses = defineRoute({
  operationId: 'listListingStatuses',
  summary: 'Current status and price; deleted and unapproved ids are omitted',
  method: 'get',
  path: '/listings/statuses',
  access: 'public',
  query: z.object({ids: createListParameter(idSchema, 100)}),
  response: z.object({items: z.array(statusEntrySchema)}),
  async handler({context, query}) {
    const now = context.clock.now();
    const rows = await getStatement(context).execute({ids: query.ids});
    return {
      items: rows.map(row => ({
        id: row.id,
        status: getListingStatus(row, now),
        price: row.price,
      })),
    };
  },
});
