import {inArray} from 'drizzle-orm';
import {z} from 'zod';
import {articleKindSchema} from '../../articles/articleSchemas.js';
import {prepareArticleContent} from '../../articles/prepareArticleContent.js';
import {articles} from '../../db/schema/articles.js';
import {models} from '../../db/schema/catalogue.js';
import {upsertRows} from '../../db/upsertRows.js';
import {createFieldError} from '../../http/ApiError.js';
import {createTextSchema} from '../../http/fieldSchemas.js';
import {assertMediaStored} from '../media/assertMediaStored.js';
import {copyOwnUploads} from '../media/copyOwnUploads.js';
import {createWriteRoutes} from '../resources/createWriteRoutes.js';
import {
  createIdListSchema,
  createOptionalSchema,
  expectedVersionSchema,
} from '../staffFieldSchemas.js';
import {articleResource} from './articleResource.js';

const inputSchema = z.object({
  kind: articleKindSchema,
  title: createTextSchema(1, 200),
  bodyHtml: createTextSchema(1, 1_000_000),
  heroUrl: z
    .string()
    .regex(
      /^\/media\/(editorial|listings)\/[0-9a-f-]{36}\.jpg$/,
      "Must be a URL from POST /staff/media or the editor's own POST /media",
    ),
  modelIds: createIdListSchema(0, 20).default([]),
  publishedAt: createOptionalSchema(
    z.iso
      .datetime({offset: true})
      .refine(text => text.startsWith('20'), 'Must be in 2000 to 2099'),
  ).describe('Null for a draft; in the future for a scheduled article'),
});

export const articleWriteRoutes = createWriteRoutes(articleResource, {
  createSchema: inputSchema.meta({id: 'CreateArticleRequest'}),
  updateSchema: inputSchema
    .extend({expectedVersion: expectedVersionSchema})
    .meta({id: 'UpdateArticleRequest'}),
  getLabel: article => article.title,
  async prepareInput(context, input, editorId) {
    const copyUploads = (fieldName: 'heroUrl' | 'bodyHtml'): Promise<string> =>
      copyOwnUploads(context, editorId, fieldName, input[fieldName]);
    const heroUrl = await copyUploads('heroUrl');
    await assertMediaStored(context, 'heroUrl', [heroUrl]);
    return {...input, heroUrl, bodyHtml: await copyUploads('bodyHtml')};
  },
  async saveRecord(tx, values, {context}) {
    const {modelIds, bodyHtml, publishedAt} = values;
    const modelCount = await tx.$count(models, inArray(models.id, modelIds));
    if (modelCount < modelIds.length) {
      throw createFieldError('modelIds', 'NOT_FOUND', 'An id names no model');
    }
    const content = prepareArticleContent(bodyHtml, context.settings.publicUrl);
    await assertMediaStored(context, 'bodyHtml', content.imageUrls);
    const row = {
      ...values,
      ...content,
      publishedAt: publishedAt === null ? null : new Date(publishedAt),
      updatedAt: context.clock.now(),
    };
    await upsertRows(tx, articles, [row]);
  },
});
