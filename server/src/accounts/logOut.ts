import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {sessions} from '../db/schema/accounts.js';
import {ApiError} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {matchRefreshToken} from './sessionTokens.js';

export const logOut = defineRoute({
  operationId: 'logOut',
  summary: 'End the session of the refresh token, or else of the bearer token',
  method: 'post',
  path: '/auth/logout',
  access: 'optional',
  allowsSuspendedUser: true,
  body: z
    .object({refreshToken: z.string().optional()})
    .meta({id: 'LogoutRequest'}),
  async handler({context, user, body: {refreshToken}}) {
    const isCallerSession = refreshToken
      ? matchRefreshToken(context, refreshToken)
      : user && eq(sessions.id, user.sessionId);
    if (!isCallerSession) {
      throw new ApiError(
        'UNAUTHENTICATED',
        'A bearer token or refreshToken is required',
      );
    }
    await context.db.delete(sessions).where(isCallerSession);
  },
});
