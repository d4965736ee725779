import {randomBytes} from 'node:crypto';
import {and, eq, gt, or, type SQL} from 'drizzle-orm';
import {addDays} from '../calendar.js';
import type {AppContext} from '../context.js';
import {createKeyedHash} from '../createKeyedHash.js';
import type {QueryExecutor} from '../db/database.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {sessions} from '../db/schema/accounts.js';
import {ApiError} from '../http/ApiError.js';
import {createAccessToken} from './accessTokens.js';
import type {Tokens} from './accountSchemas.js';

/** Counted from the latest refresh. */
const SESSION_LIFETIME_DAYS = 90;

export async function createSession(
  context: AppContext,
  userId: string,
  executor: QueryExecutor = context.db,
): Promise<Tokens> {
  const now = context.clock.now();
  const refreshToken = randomBytes(32).toString('base64url');
  const session = await executor
    .insert(sessions)
    .values({
      userId,
      refreshTokenHash: hashRefreshToken(context, refreshToken),
      createdAt: now,
      expiresAt: addDays(now, SESSION_LIFETIME_DAYS),
    })
    .returning({id: sessions.id})
    .then(getOnlyRow);
  return {
    accessToken: await createAccessToken(context, session.id),
    refreshToken,
  };
}

/**
 * A token's successor is derived from it under the server's key. Retried and parallel
 * calls therefore write the same row and return the same refresh token.
 */
export async function rotateSessionTokens(
  context: AppContext,
  refreshToken: string,
): Promise<Tokens> {
  const now = context.clock.now();
  const nextToken = createKeyedHash(
    context,
    'next-refresh-token',
    refreshToken,
  );
  const [session] = await context.db
    .update(sessions)
    .set({
      refreshTokenHash: hashRefreshToken(context, nextToken),
      previousRefreshTokenHash: hashRefreshToken(context, refreshToken),
      expiresAt: addDays(now, SESSION_LIFETIME_DAYS),
    })
    .where(
      and(
        matchRefreshToken(context, refreshToken),
        gt(sessions.expiresAt, now),
      ),
    )
    .returning({id: sessions.id});
  if (!session) {
    throw new ApiError(
      'UNAUTHENTICATED',
      'refreshToken is unknown, superseded or expired',
    );
  }
  return {
    accessToken: await createAccessToken(context, session.id),
    refreshToken: nextToken,
  };
}

export function matchRefreshToken(
  context: AppContext,
  refreshToken: string,
): SQL | undefined {
  const tokenHash = hashRefreshToken(context, refreshToken);
  return or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.previousRefreshTokenHash, tokenHash),
  );
}

function hashRefreshToken(context: AppContext, refreshToken: string): string {
  return createKeyedHash(context, 'refresh-token', refreshToken);
}
