import express, {type Express} from 'express';
import helmet from 'helmet';
import type {AppContext} from './context.js';
import {ApiError} from './http/ApiError.js';
import {createConsoleRouter} from './http/createConsoleRouter.js';
import {createErrorHandler} from './http/createErrorHandler.js';
import {createRequestLogger} from './http/createRequestLogger.js';
import {mountRoute} from './http/mountRoute.js';
import {routes} from './routes.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustProxyHops);
  app.use(createRequestLogger(context.logger));
  app.use(
    helmet({
      // Saved articles load from file:// and link previews embed our photos.
      crossOriginResourcePolicy: {policy: 'cross-origin'},
      contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
    }),
  );
  app.use('/console', createConsoleRouter());
  for (const route of routes) {
    mountRoute(app, context, route);
  }
  app.use(request => {
    throw new ApiError('NOT_FOUND', `No ${request.method} route has this path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
