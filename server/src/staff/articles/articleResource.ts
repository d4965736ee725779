import {desc, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import {
  articleKindSchema,
  articleSummarySchema,
} from '../../articles/articleSchemas.js';
import {articles} from '../../db/schema/articles.js';
import {idSchema, instantSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';
import {matchIfSet, selectInstant} from '../resources/sqlFragments.js';

const statusSchema = z
  .enum(['draft', 'scheduled', 'published'])
  .meta({id: 'ArticleStatus'});

export const articleResource = defineResource({
  name: 'articles',
  singularName: 'Article',
  pluralName: 'Articles',
  table: articles,
  itemSchema: z
    .object({
      ...articleSummarySchema.shape,
      bodyHtml: z.string().describe('Image sources are media URLs'),
      modelIds: z.array(idSchema),
      publishedAt: instantSchema.nullable(),
      status: statusSchema,
      updatedAt: instantSchema,
      version: z.int(),
    })
    .meta({id: 'StaffArticle'}),
  selectItems: (executor, now) =>
    executor
      .select({
        id: articles.id,
        kind: articles.kind,
        title: articles.title,
        heroUrl: articles.heroUrl,
        readingMinutes: articles.readingMinutes,
        // The stored relative sources would resolve against the console's path.
        bodyHtml: sql`${articles.bodyHtml}`.mapWith((html: string) =>
          html.replace(/<img\s+src="media\//g, '<img src="/media/'),
        ),
        modelIds: articles.modelIds,
        publishedAt: selectInstant(articles.publishedAt),
        status: selectStatus(now),
        updatedAt: selectInstant(articles.updatedAt),
        version: articles.version,
      })
      .from(articles)
      .$dynamic(),
  filterSchema: z.object({
    kind: articleKindSchema.optional(),
    status: statusSchema.optional(),
  }),
  matchFilter: (filter, now) => [
    matchIfSet(articles.kind, filter.kind),
    matchIfSet(selectStatus(now), filter.status),
  ],
  searchColumns: [articles.title],
  sortExpressions: {
    title: articles.title,
    kind: articles.kind,
    publishedAt: articles.publishedAt,
    updatedAt: articles.updatedAt,
  },
  defaultOrder: [desc(articles.updatedAt)],
});

function selectStatus(now: Date): SQL<z.infer<typeof statusSchema>> {
  return sql`CASE
    WHEN ${articles.publishedAt} IS NULL THEN 'draft'
    WHEN ${articles.publishedAt} > ${now} THEN 'scheduled'
    ELSE 'published' END`;
}
