import {randomUUID} from 'node:crypto';
import {articles} from '../../src/db/schema/articles.js';
import type {TestServer} from '../support/setUpTestServer.js';

/** Published now unless `publishedAt` is given. */
export async function createArticle(
  server: TestServer,
  values: Partial<typeof articles.$inferInsert> = {},
) {
  const [article] = await server.db
    .insert(articles)
    .values({
      kind: 'news',
      title: 'Tyre care before the monsoon',
      bodyHtml: '<p>Check the tread.</p>',
      heroUrl: `/media/editorial/${randomUUID()}.jpg`,
      readingMinutes: 1,
      publishedAt: server.clock.now(),
      ...values,
    })
    .returning();
  return article;
}
