import type {Request, RequestHandler, Response} from 'express';
import type {z} from 'zod';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {AppContext} from '../context.js';
import type {JsonPayload} from './JsonPayload.js';

/** `optional` identifies the caller if a bearer token is sent; `public` never does. */
export type Access = 'public' | 'optional' | 'user' | 'editor';

interface UserByAccess {
  public: null;
  optional: AuthenticatedUser | null;
  user: AuthenticatedUser;
  editor: AuthenticatedUser;
}

export interface Route<
  RouteAccess extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/models/{id}`. */
  path: string;
  access: RouteAccess;
  /** A suspended user can read, and can write only where this is set. */
  allowsSuspendedUser?: boolean;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Replaces the default parser, which takes JSON of up to 100 kB. */
  bodyParser?: {contentType: string; parse: RequestHandler};
  /** The JSON response. Without one, the route answers 204. */
  response?: z.ZodType<Result>;
  status?: 201;
  /** Set by a route whose handler writes a non-JSON response itself. */
  responseContentType?: string;
  /** Documents the `data` of each event in a `text/event-stream` response. */
  eventSchema?: z.ZodType;
  handler(input: {
    context: AppContext;
    user: UserByAccess[RouteAccess];
    params: Params;
    query: Query;
    body: Body;
    request: Request;
    response: Response;
  }): Promise<NoInfer<Result | JsonPayload<Result>>>;
}

/** One definition yields a route's validation, handler types and OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(route: Route<RouteAccess, Params, Query, Body, Result>): Route {
  return route;
}
