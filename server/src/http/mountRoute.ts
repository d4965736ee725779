import {promisify} from 'node:util';
import express, {type Express, type Request} from 'express';
import {
  authenticateRequest,
  type AuthenticatedUser,
} from '../accounts/authenticateRequest.js';
import {lockAccount} from '../accounts/lockAccount.js';
import type {AppContext} from '../context.js';
import {isDatabaseUnavailable} from '../db/databaseErrors.js';
import {ApiError} from './ApiError.js';
import type {Route} from './defineRoute.js';
import {JsonPayload} from './JsonPayload.js';
import {parseInput} from './parseInput.js';

const parseJson = express.json({limit: '100kb'});

export function mountRoute(
  app: Express,
  context: AppContext,
  route: Route,
): void {
  const path = route.path.replace(/\{(\w+)\}/g, ':$1');
  const readBody = promisify(route.bodyParser?.parse ?? parseJson);
  // Phones keep even `private` responses on disk, where they would outlive a sign-out.
  const cacheControl =
    route.access === 'public' && route.method === 'get'
      ? 'no-cache'
      : 'no-store';

  app[route.method](path, async (request, response) => {
    const user = await authorizeRequest(context, route, request);
    const params = route.params?.safeParse(request.params);
    if (params?.error) {
      throw new ApiError('NOT_FOUND', 'The path names no existing record');
    }
    const query =
      route.query && parseInput(route.query, omitEmptyValues(request.query));
    if (route.body) {
      await readBody(request, response);
    }
    const body = route.body && parseInput(route.body, request.body ?? {});

    const result = await route
      .handler({
        context,
        user,
        params: params?.data,
        query,
        body,
        request,
        response,
      })
      .catch((error: unknown) =>
        rethrowHandlerError(context, route, user, error),
      );

    if (route.access === 'editor' && route.method !== 'get') {
      context.responseCache.clear();
    }
    if (route.response) {
      const payload =
        result instanceof JsonPayload ? result : new JsonPayload(result);
      response
        .status(route.status ?? 200)
        .setHeader('Cache-Control', cacheControl);
      payload.send(request, response);
    } else if (!route.responseContentType) {
      response.status(204).end();
    }
  });
}

/** A write that failed because its account was deleted meanwhile becomes a 401. */
async function rethrowHandlerError(
  context: AppContext,
  route: Route,
  user: AuthenticatedUser | null,
  error: unknown,
): Promise<never> {
  if (user && route.method !== 'get' && !isDatabaseUnavailable(error)) {
    await lockAccount(context.db, user.id);
  }
  throw error;
}

async function authorizeRequest(
  context: AppContext,
  route: Route,
  request: Request,
): Promise<AuthenticatedUser | null> {
  const isGuest = request.headers.authorization === undefined;
  if (route.access === 'public' || (route.access === 'optional' && isGuest)) {
    return null;
  }
  const user = await authenticateRequest(context, request);
  if (
    route.access === 'editor' &&
    (user.role !== 'editor' || user.isSuspended)
  ) {
    throw new ApiError('FORBIDDEN', 'This route requires the editor role');
  }
  if (
    user.isSuspended &&
    route.method !== 'get' &&
    !route.allowsSuspendedUser
  ) {
    throw new ApiError('ACCOUNT_SUSPENDED', 'This account is suspended');
  }
  return user;
}

/** `?priceMax=` is an unset filter; coercion would read it as 0. */
function omitEmptyValues(query: Request['query']): Request['query'] {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}
