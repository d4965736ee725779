import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addDays} from '../../src/calendar.js';
import {createArticle} from '../factories/articles.js';
import {inputBuilders, uploadImage, type Editor} from '../factories/staff.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function postArticle(editor: Editor, values: object) {
  const input = await inputBuilders.articles(server, editor);
  return editor.client.post('/staff/articles').send({...input, ...values});
}

test.each([
  ['draft', null, 404],
  ['scheduled', addDays(new Date(), 1).toISOString(), 404],
  ['published', '2024-01-01T09:00:00+05:30', 200],
])(
  'a %s article (%s) is a %i for readers',
  async (status, publishedAt, code) => {
    const editor = await createEditor(server);

    const {body} = await postArticle(editor, {publishedAt});

    expect(body.status).toBe(status);
    await server.guest.get(`/articles/${body.id}`).expect(code);
  },
);

test('the body is sanitized and its images keep their media URLs', async () => {
  const editor = await createEditor(server);
  const {url} = await uploadImage(editor);

  const {body} = await postArticle(editor, {
    bodyHtml: `<p onclick="go()">Text</p><script>go()</script><img src="${url}">`,
  });

  expect(body.bodyHtml).toBe(`<p>Text</p><img src="${url}" alt="" />`);
});

test("a hero from the editor's POST /media survives the clean-up", async () => {
  const editor = await createEditor(server);
  const {url} = await uploadImage(editor, '/media');
  const {body} = await postArticle(editor, {heroUrl: url});

  await server.runQueuedJobs();

  await server.guest.get(body.heroUrl).expect(200);
  await server.guest.get(body.heroUrl).query({width: 480}).expect(200);
});

test("another user's upload cannot be the hero", async () => {
  const {url} = await uploadImage(await createEditor(server), '/media');

  const {body} = await postArticle(await createEditor(server), {heroUrl: url});

  expect(body.fieldErrors.heroUrl.errorCode).toBe('NOT_FOUND');
});

test('deleting an article keeps a photo that another one shares', async () => {
  const editor = await createEditor(server);
  const {body: article} = await postArticle(editor, {});
  await postArticle(editor, {heroUrl: article.heroUrl});

  await editor.client.delete(`/staff/articles/${article.id}`).expect(204);

  await server.runQueuedJobs();
  await server.guest.get(article.heroUrl).expect(200);
});

test.each([
  ['heroUrl', 'https://example.com/photo.jpg'],
  ['heroUrl', `/media/editorial/${randomUUID()}.jpg`],
  ['modelIds', [randomUUID()]],
  ['bodyHtml', `<p>A</p><img src="/media/editorial/${randomUUID()}.jpg">`],
])('%s refuses %j', async (fieldName, value) => {
  const editor = await createEditor(server);

  const {body} = await postArticle(editor, {[fieldName]: value});

  expect(body.fieldErrors).toHaveProperty(fieldName);
});

test("an editor gets a stored image's source as a rooted path", async () => {
  const {id} = await createArticle(server, {
    bodyHtml: '<p>A</p><img\n  src="media/editorial/a.jpg">',
  });
  const {client} = await createEditor(server);

  const {body} = await client.get(`/staff/articles/${id}`);

  expect(body.bodyHtml).toContain('<img src="/media/editorial/a.jpg">');
});

test.each([
  [900_000, 201],
  [1_100_000, 413],
])('a body of %i bytes is answered with %i', async (byteCount, expected) => {
  const editor = await createEditor(server);

  const {status} = await postArticle(editor, {
    bodyHtml: 'word '.repeat(byteCount / 5),
  });

  expect(status).toBe(expected);
});
