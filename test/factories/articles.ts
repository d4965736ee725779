import type {Schemas} from '../../src/api/apiTypes';
import {buildModelSummary} from './catalogue';

export function buildArticleSummary(
  values: Partial<Schemas['ArticleSummary']> = {},
): Schemas['ArticleSummary'] {
  return {
    id: 'fog',
    kind: 'news',
    title: 'Driving in winter fog',
    heroUrl: '/media/editorial/fog-hero.jpg',
    readingMinutes: 4,
    publishedAt: '2026-01-05T10:00:00.000Z',
    ...values,
  };
}

export function buildArticleDetail(
  values: Partial<Schemas['ArticleDetail']> = {},
): Schemas['ArticleDetail'] {
  return {
    ...buildArticleSummary(),
    bodyHtml: '<p>Use low beams.</p><img src="media/editorial/fog-lamp.jpg" />',
    imageUrls: ['/media/editorial/fog-lamp.jpg'],
    modelIds: ['creta'],
    relatedModels: [buildModelSummary()],
    shareUrl: 'https://pahiya.test/a/fog',
    updatedAt: '2026-01-05T10:00:00.000Z',
    ...values,
  };
}
