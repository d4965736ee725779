import {z} from 'zod';
import {HOUR_MS} from '../../src/calendar.js';
import {articleKind, articles} from '../../src/db/schema/articles.js';
import {findModelOrThrow} from './catalogue/readSampleModels.js';
import {createSampleId} from './createSampleId.js';
import {readJsonFile, readTextFile} from './dataFiles.js';
import type {SampleContext} from './SampleContext.js';

const WORDS_PER_MINUTE = 200;

const SAMPLE_NOTE =
  '<p><em>This is a sample story. Its tests and people are fictional, and its figures are approximate.</em></p>';

const articleSchema = z.object({
  /** Names the body's file in data/articles/, whose `src` values are image keys. */
  slug: z.string(),
  kind: z.enum(articleKind.enumValues),
  title: z.string(),
  ageHours: z.int(),
  hero: z.string(),
  models: z.array(z.string()),
});

export async function insertArticles(sample: SampleContext): Promise<void> {
  const records = readJsonFile('articles.json', z.array(articleSchema));
  await sample.tx
    .insert(articles)
    .values(records.map(record => buildArticleRow(sample, record)));
}

function buildArticleRow(
  {now, models, photoRegistry}: SampleContext,
  record: z.infer<typeof articleSchema>,
): typeof articles.$inferInsert {
  const imageUrls: string[] = [];
  const bodyHtml = readTextFile(`articles/${record.slug}.html`).replace(
    /src="([^"]+)"/g,
    (_, imageKey: string) => {
      const {url} = photoRegistry.addEditorialPhoto(imageKey);
      imageUrls.push(url);
      return `src="${url.slice(1)}"`;
    },
  );
  const wordCount = bodyHtml.replace(/<[^>]+>/g, ' ').split(/\s+/).length;
  const publishedAt = new Date(now.getTime() - record.ageHours * HOUR_MS);
  return {
    id: createSampleId(`article/${record.slug}`),
    kind: record.kind,
    title: record.title,
    bodyHtml: bodyHtml + SAMPLE_NOTE,
    heroUrl: photoRegistry.addEditorialPhoto(record.hero).url,
    imageUrls,
    readingMinutes: Math.ceil(wordCount / WORDS_PER_MINUTE),
    modelIds: record.models.map(slug => findModelOrThrow(models, slug).id),
    publishedAt,
    updatedAt: publishedAt,
  };
}
