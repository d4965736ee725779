import {and, eq} from 'drizzle-orm';
import {dealers} from '../db/schema/dealers.js';
import {assertFound} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {dealerFields, matchVerifiedDealers} from './dealerQueries.js';
import {dealerSchema} from './dealerSchemas.js';

export const getDealer = defineRoute({
  operationId: 'getDealer',
  summary: 'One verified dealer',
  method: 'get',
  path: '/dealers/{id}',
  access: 'public',
  params: idParamsSchema,
  response: dealerSchema,
  async handler({context, params}) {
    const [dealer] = await context.db
      .select(dealerFields)
      .from(dealers)
      .where(and(matchVerifiedDealers(), eq(dealers.id, params.id)));
    assertFound(dealer, `Dealer ${params.id}`);
    return dealer;
  },
});
