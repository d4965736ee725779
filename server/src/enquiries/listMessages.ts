import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {pageQuerySchema} from '../http/pagination.js';
import {messagePageSchema} from './enquirySchemas.js';
import {loadMessagePage} from './loadMessagePage.js';

export const listMessages = defineRoute({
  operationId: 'listMessages',
  summary: 'An enquiry with its messages, the newest first',
  method: 'get',
  path: '/enquiries/{id}/messages',
  access: 'user',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: messagePageSchema,
  handler: ({context, user, params, query}) =>
    loadMessagePage(context, user, params.id, query),
});
