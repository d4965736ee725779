import {z} from 'zod';
import {modelSummarySchema} from '../catalogue/catalogueSchemas.js';
import {articleKind} from '../db/schema/articles.js';
import {idSchema, instantSchema} from '../http/fieldSchemas.js';

export const articleKindSchema = z
  .enum(articleKind.enumValues)
  .meta({id: 'ArticleKind'});

export const articleSummarySchema = z
  .object({
    id: idSchema,
    kind: articleKindSchema,
    title: z.string(),
    heroUrl: z.string(),
    readingMinutes: z.int(),
    publishedAt: instantSchema,
  })
  .meta({id: 'ArticleSummary'});

export const articleDetailSchema = z
  .object({
    ...articleSummarySchema.shape,
    bodyHtml: z
      .string()
      .describe('Sanitized HTML whose image sources are relative paths'),
    imageUrls: z
      .array(z.string())
      .describe('The media URLs of the images in bodyHtml'),
    modelIds: z.array(idSchema),
    relatedModels: z.array(modelSummarySchema),
    shareUrl: z.string(),
    updatedAt: instantSchema,
  })
  .meta({id: 'ArticleDetail'});

export type ArticleSummary = z.infer<typeof articleSummarySchema>;
export type ArticleDetail = z.infer<typeof articleDetailSchema>;
