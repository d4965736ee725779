import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {articleDetailSchema} from './articleSchemas.js';
import {loadArticleDetail} from './loadArticleDetail.js';

export const getArticle = defineRoute({
  operationId: 'getArticle',
  summary: 'A published article with its body and related models',
  method: 'get',
  path: '/articles/{id}',
  access: 'public',
  params: idParamsSchema,
  response: articleDetailSchema,
  handler: ({context, params}) =>
    context.responseCache.getOrLoad(`article:${params.id}`, () =>
      loadArticleDetail(context, params.id),
    ),
});
