import {describe, expect, test} from 'vitest';
import {addDays} from '../../src/calendar.js';
import {createArticle} from '../factories/articles.js';
import {createModel} from '../factories/catalogue.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function fetchPage(query: object = {}) {
  return (await server.guest.get('/articles').query(query).expect(200)).body;
}

test('lists one kind, newest first', async () => {
  const publishedAt = addDays(server.clock.now(), -1);
  await createArticle(server, {title: 'Older', kind: 'review', publishedAt});
  await createArticle(server, {title: 'Newer', kind: 'review'});
  await createArticle(server, {title: 'Other', kind: 'launch'});

  const {items} = await fetchPage({kind: 'review'});

  expect(items).toMatchObject([
    {title: 'Newer'},
    {title: 'Older', publishedAt: publishedAt.toISOString()},
  ]);
});

test('pages through articles that share one publication time', async () => {
  const articles = await Promise.all(
    [1, 2, 3].map(() => createArticle(server)),
  );

  const firstPage = await fetchPage({limit: 2});
  const lastPage = await fetchPage({limit: 2, cursor: firstPage.nextCursor});

  const ids = [...firstPage.items, ...lastPage.items].map(({id}) => id);
  expect(ids.sort()).toEqual(articles.map(({id}) => id).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test('rejects an unknown kind', async () => {
  await server.guest.get('/articles?kind=gossip').expect(422);
});

test('returns the body, the share URL and the models in the order of modelIds', async () => {
  const thar = await createModel(server, {name: 'Thar'});
  const jimny = await createModel(server, {name: 'Jimny'});
  const article = await createArticle(server, {modelIds: [jimny.id, thar.id]});

  const response = await server.guest.get(`/articles/${article.id}`);

  expect(response.body).toMatchObject({
    bodyHtml: article.bodyHtml,
    shareUrl: `https://pahiya.test/a/${article.id}`,
    relatedModels: [{name: 'Jimny'}, {name: 'Thar'}],
  });
});

describe.each([
  ['a draft', () => null],
  ['a scheduled article', () => addDays(server.clock.now(), 1)],
])('%s', (_description, getPublishedAt) => {
  test.each(['/articles', '/home', '/search?q=tyre'])(
    'is absent from %s',
    async path => {
      const {id} = await createArticle(server, {publishedAt: getPublishedAt()});

      const response = await server.guest.get(path).expect(200);

      expect(response.text).not.toContain(id);
    },
  );

  test('is not found by its id', async () => {
    const {id} = await createArticle(server, {publishedAt: getPublishedAt()});

    await server.guest.get(`/articles/${id}`).expect(404);
  });
});

test('shows a scheduled article once its time arrives', async () => {
  const publishedAt = addDays(server.clock.now(), 1);
  const {id} = await createArticle(server, {publishedAt});

  server.clock.setTime(publishedAt);

  expect((await fetchPage()).items).toMatchObject([{id}]);
});
