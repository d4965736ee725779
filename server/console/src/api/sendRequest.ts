import {ApiError, hasErrorCode} from './ApiError';
import type {Schemas} from './apiTypes';
import {getSession, setSession} from './sessionStore';

let pendingRefresh: Promise<void> | undefined;

/**
 * Sends `request` with the session's access token, which it refreshes once after
 * a 401. Rejects with an `ApiError` unless the status is 2xx.
 */
export async function sendRequest(request: Request): Promise<Response> {
  try {
    return await fetchOrThrow(addAccessToken(request.clone()));
  } catch (error) {
    if (!hasErrorCode(error, 'UNAUTHENTICATED') || !getSession()) {
      throw error;
    }
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = undefined;
    });
    await pendingRefresh;
    return fetchOrThrow(addAccessToken(request));
  }
}

function addAccessToken(request: Request): Request {
  const session = getSession();
  if (session) {
    request.headers.set('Authorization', `Bearer ${session.accessToken}`);
  }
  return request;
}

/** Only a refusal ends the session; a network failure keeps it. */
async function refreshTokens(): Promise<void> {
  try {
    const response = await fetchOrThrow(
      new Request(new URL('/auth/refresh', location.origin), {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({refreshToken: getSession()?.refreshToken}),
      }),
    );
    const tokens: Schemas['Tokens'] = await response.json();
    const session = getSession();
    setSession(session && {...session, ...tokens});
  } catch (error) {
    if (hasErrorCode(error, 'UNAUTHENTICATED')) {
      setSession(null);
    }
    throw error;
  }
}

async function fetchOrThrow(request: Request): Promise<Response> {
  const response = await fetch(request).catch(throwUnavailableError);
  if (!response.ok) {
    // A proxy's error page is not JSON.
    throw new ApiError(await response.json().catch(throwUnavailableError));
  }
  return response;
}

function throwUnavailableError(cause: Error): never {
  throw new ApiError({
    errorCode: 'SERVICE_UNAVAILABLE',
    message: cause.message,
  });
}
