import {readFileSync} from 'node:fs';
import path from 'node:path';
import cors from 'cors';
import express, {type Express} from 'express';
import {accountHandlers} from './handlers/accountHandlers';
import {contentHandlers} from './handlers/contentHandlers';
import {marketplaceHandlers} from './handlers/marketplaceHandlers';
import type {OperationHandlers, StubRequest} from './OperationHandlers';

interface Operation {
  operationId: keyof OperationHandlers;
  responses: Record<string, unknown>;
}

type Method = 'get' | 'post' | 'patch' | 'delete';

const handlers = {
  ...accountHandlers,
  ...contentHandlers,
  ...marketplaceHandlers,
};

/** Serves the fixtures at the OpenAPI file's paths. It checks nothing and stores nothing. */
export function createStubApi(): Express {
  const app = express().use(cors(), express.json());
  app.get('/events', (_request, response) => {
    response.type('text/event-stream').write(':\n\n');
  });

  for (const {method, pathTemplate, operationId, status} of listOperations()) {
    const handler = handlers[operationId] as
      ((request: StubRequest<unknown>) => unknown) | undefined;
    if (handler) {
      app[method]<
        Record<string, string>,
        unknown,
        unknown,
        Record<string, string>
      >(
        pathTemplate.replace('{id}', ':id'),
        ({params, query, body}, response) => {
          response.status(status).json(handler({id: params.id, query, body}));
        },
      );
    }
  }
  return app;
}

export function listOperations() {
  const {paths}: {paths: Record<string, Record<Method, Operation>>} =
    JSON.parse(
      readFileSync(
        path.resolve(__dirname, '../../server/openapi.json'),
        'utf8',
      ),
    );
  return Object.entries(paths).flatMap(([pathTemplate, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(
      ([method, {operationId, responses}]) => ({
        method: method as Method,
        pathTemplate,
        operationId,
        status: Number(Object.keys(responses)[0]),
      }),
    ),
  );
}
