import {generateHTML, generateJSON} from '@tiptap/core';
import type {ResourceCallbacks} from 'react-admin';
import type {Schemas} from '../../api/apiTypes';
import {articleExtensions} from './articleExtensions';

type Article = Schemas['StaffArticle'];

export const articleCallbacks: ResourceCallbacks = {
  resource: 'articles',
  afterRead: async (article: Article): Promise<Article> => ({
    ...article,
    // RichTextInput would show the indentation of stored HTML as spaces.
    bodyHtml: generateHTML(
      generateJSON(article.bodyHtml, articleExtensions),
      articleExtensions,
    ),
  }),
  beforeSave: async (values: Article): Promise<Article> => ({
    ...values,
    publishedAt: getPublicationTime(values, new Date())?.toISOString() ?? null,
  }),
};

/** The API derives `status` from this time. An edit keeps a past publication time. */
function getPublicationTime(
  {status, publishedAt}: Article,
  now: Date,
): Date | null {
  if (status === 'draft') {
    return null;
  }
  const time = publishedAt ? new Date(publishedAt) : now;
  return status === 'published' && time > now ? now : time;
}
