import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {appendMessage} from './appendMessage.js';
import {messageInputSchema, messageSchema} from './enquirySchemas.js';
import {runWithinMessageLimits} from './runWithinMessageLimits.js';

export const createMessage = defineRoute({
  operationId: 'createMessage',
  summary: 'Sends a message. A repeat of `messageId` returns the stored one',
  method: 'post',
  path: '/enquiries/{id}/messages',
  access: 'user',
  params: idParamsSchema,
  body: messageInputSchema,
  response: messageSchema,
  status: 201,
  handler: ({context, user, params, body}) =>
    runWithinMessageLimits(
      context,
      {userId: user.id, messageId: body.messageId, isNewEnquiry: false},
      tx => appendMessage(context, tx, user, params.id, body),
    ),
});
