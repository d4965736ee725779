import {z} from 'zod';
import {dealerSchema} from '../dealers/dealerSchemas.js';
import {defineRoute} from '../http/defineRoute.js';
import {loadOwnDealers} from './loadOwnDealers.js';

export const getDealerProfile = defineRoute({
  operationId: 'getDealerProfile',
  summary: "The caller's dealerships",
  method: 'get',
  path: '/dealer/profile',
  access: 'user',
  response: z
    .object({dealers: z.array(dealerSchema)})
    .meta({id: 'DealerProfile'}),
  handler: async ({context, user}) => ({
    dealers: await loadOwnDealers(context.db, user),
  }),
});
