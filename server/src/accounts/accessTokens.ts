import {errors, jwtVerify, SignJWT} from 'jose';
import {MINUTE_MS} from '../calendar.js';
import type {AppContext, Clock, ServerSettings} from '../context.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export function createAccessToken(
  context: {clock: Clock; settings: Pick<ServerSettings, 'authSecret'>},
  sessionId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(sessionId)
    .setExpirationTime(
      new Date(context.clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS),
    )
    .sign(Buffer.from(context.settings.authSecret));
}

/** Returns the session id, or undefined for a forged or expired token. */
export async function verifyAccessToken(
  context: AppContext,
  token: string,
): Promise<string | undefined> {
  try {
    const {payload} = await jwtVerify(
      token,
      Buffer.from(context.settings.authSecret),
      {
        algorithms: ['HS256'],
        currentDate: context.clock.now(),
      },
    );
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
