import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {setBlockState} from './setBlockState.js';

export const unblockEnquiry = defineRoute({
  operationId: 'unblockEnquiry',
  summary: "Removes the caller's block; one by the other party remains",
  method: 'post',
  path: '/enquiries/{id}/unblock',
  access: 'user',
  params: idParamsSchema,
  handler: ({context, user, params}) =>
    setBlockState(context.db, user, params.id, false),
});
