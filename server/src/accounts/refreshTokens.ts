import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.js';
import {tokensSchema} from './accountSchemas.js';
import {rotateSessionTokens} from './sessionTokens.js';

export const refreshTokens = defineRoute({
  operationId: 'refreshTokens',
  summary: 'Exchange a refresh token for new tokens; safe to repeat',
  method: 'post',
  path: '/auth/refresh',
  access: 'public',
  body: z.object({refreshToken: z.string()}).meta({id: 'RefreshRequest'}),
  response: tokensSchema,
  handler: ({context, body}) => rotateSessionTokens(context, body.refreshToken),
});
