import type {ArticleDetail} from '../articles/articleSchemas.js';
import {loadArticleDetail} from '../articles/loadArticleDetail.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {formatDate} from './pageFormats.js';
import {sendSharedPage, type Page} from './sendPage.js';

export const getArticlePage = defineRoute({
  operationId: 'getArticlePage',
  summary: "An article's public page",
  method: 'get',
  path: '/a/{id}',
  access: 'public',
  params: idParamsSchema,
  responseContentType: 'text/html',
  handler: ({context, params, response}) =>
    sendSharedPage(
      response,
      loadArticleDetail(context, params.id).then(toPage),
    ),
});

function toPage(article: ArticleDetail): Page {
  const byline = `${formatDate(article.publishedAt)} · ${article.readingMinutes} min read`;
  return {
    template: 'article',
    title: article.title,
    preview: {
      url: article.shareUrl,
      description: byline,
      photoUrl: article.heroUrl,
    },
    byline,
    bodyHtml: article.bodyHtml,
  };
}
