import {eq, isNotNull, sql} from 'drizzle-orm';
import type {Request} from 'express';
import type {AppContext} from '../context.js';
import {sessions, users} from '../db/schema/accounts.js';
import {ApiError} from '../http/ApiError.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {verifyAccessToken} from './accessTokens.js';

export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  phone: string;
  role: 'user' | 'editor';
  isSuspended: boolean;
}

const getSessionStatement = memoizeByContext(({db}) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      phone: users.phone,
      role: users.role,
      isSuspended: isNotNull(users.suspendedAt).mapWith(Boolean),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session_user'),
);

/** Reads the session on every request, so that ending it ends its tokens at once. */
export async function authenticateRequest(
  context: AppContext,
  request: Request,
): Promise<AuthenticatedUser> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const sessionId = token && (await verifyAccessToken(context, token));
  const [user] = sessionId
    ? await getSessionStatement(context).execute({sessionId})
    : [];
  if (!user) {
    throw new ApiError('UNAUTHENTICATED', 'A valid bearer token is required');
  }
  return user;
}
