import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type ResponseConfig,
} from '@asteasolutions/zod-to-openapi';
import type {Access, Route} from './defineRoute.js';
import {errorResponseSchema} from './errorSchemas.js';

const SECURITY_BY_ACCESS: Record<Access, Array<Record<string, string[]>>> = {
  public: [],
  optional: [{}, {bearer: []}],
  user: [{bearer: []}],
  editor: [{bearer: ['editor']}],
};

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    const contentType = route.bodyParser?.contentType ?? 'application/json';
    registry.registerPath({
      operationId: route.operationId,
      summary: route.summary,
      method: route.method,
      path: route.path,
      security: SECURITY_BY_ACCESS[route.access],
      request: {
        params: route.params,
        query: route.query,
        body: route.body && {
          required: true,
          content: {[contentType]: {schema: route.body}},
        },
      },
      responses: {
        ...describeSuccess(route),
        default: {
          description: 'Error',
          content: {'application/json': {schema: errorResponseSchema}},
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Pahiya API', version: '1.0.0'},
  });
}

function describeSuccess(route: Route): Record<number, ResponseConfig> {
  if (route.response) {
    const content = {'application/json': {schema: route.response}};
    return {[route.status ?? 200]: {description: 'Success', content}};
  }
  if (route.responseContentType) {
    const content = {
      [route.responseContentType]: {
        schema: route.eventSchema ?? {type: 'string' as const},
      },
    };
    return {200: {description: 'Success', content}};
  }
  return {204: {description: 'Success'}};
}
