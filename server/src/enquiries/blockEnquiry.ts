import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {setBlockState} from './setBlockState.js';

export const blockEnquiry = defineRoute({
  operationId: 'blockEnquiry',
  summary: 'Stops all messages between the caller and the other party',
  method: 'post',
  path: '/enquiries/{id}/block',
  access: 'user',
  allowsSuspendedUser: true,
  params: idParamsSchema,
  handler: ({context, user, params}) =>
    setBlockState(context.db, user, params.id, true),
});
