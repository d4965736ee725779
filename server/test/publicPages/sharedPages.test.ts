import {expect, test} from 'vitest';
import {addDays} from '../../src/calendar.js';
import {createArticle} from '../factories/articles.js';
import {createModel, createVariant} from '../factories/catalogue.js';
import {createListing} from '../factories/listings.js';
import {createUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function fetchPage(path: string, expectedStatus = 200) {
  const response = await server.guest
    .get(path)
    .expect(expectedStatus)
    .expect('Content-Type', /html/);
  return response.text;
}

test("gives a listing's link preview an absolute photo URL and the price", async () => {
  const listing = await createListing(server, {price: 485_000});

  const html = await fetchPage(`/l/${listing.id}`);

  expect(html).toContain(
    `<meta property="og:image" content="https://pahiya.test${listing.photoUrls[0]}">`,
  );
  expect(html).toMatch(/og:description" content="₹4,85,000/);
});

test('links to the same screen in the app', async () => {
  const listing = await createListing(server);

  expect(await fetchPage(`/l/${listing.id}`)).toContain(
    `href="pahiya://l/${listing.id}"`,
  );
});

test("omits the seller's number, even when calls are allowed", async () => {
  const seller = await createUser(server);
  const listing = await createListing(server, {
    sellerId: seller.id,
    contactPreference: 'chatAndCall',
  });

  expect(await fetchPage(`/l/${listing.id}`)).not.toContain(
    seller.phone.slice(3),
  );
});

test("shows a seller's markup as text", async () => {
  const markup = '"><script>alert(1)</script>';
  const listing = await createListing(server, {
    description: markup,
    customBrandName: 'Tata',
    customModelName: markup,
  });

  const html = await fetchPage(`/l/${listing.id}`);

  expect(html).toContain('&quot;&gt;&lt;script&gt;');
  expect(html).not.toContain('<script>');
});

test('says that a sold listing is sold', async () => {
  const listing = await createListing(server, {status: 'sold'});

  expect(await fetchPage(`/l/${listing.id}`)).toContain(
    'This vehicle has been sold.',
  );
});

test('hides a pending listing', async () => {
  const listing = await createListing(server, {
    status: 'pending',
    description: 'Unapproved text',
  });

  expect(await fetchPage(`/l/${listing.id}`, 404)).not.toContain(
    'Unapproved text',
  );
});

test("shows a model's price range", async () => {
  const {id: modelId} = await createModel(server);
  await createVariant(server, {modelId, exShowroomPrice: 1_073_000});
  await createVariant(server, {modelId, exShowroomPrice: 2_020_000});

  expect(await fetchPage(`/m/${modelId}`)).toContain('₹10,73,000 – ₹20,20,000');
});

test("resolves an article's images from the root", async () => {
  const article = await createArticle(server, {
    bodyHtml: '<p>Text</p><img src="media/editorial/a.jpg">',
  });

  expect(await fetchPage(`/a/${article.id}`)).toContain(
    '<img src="/media/editorial/a.jpg">',
  );
});

test('hides a scheduled article', async () => {
  const article = await createArticle(server, {
    publishedAt: addDays(server.clock.now(), 1),
  });

  expect(await fetchPage(`/a/${article.id}`, 404)).not.toContain(article.title);
});

test('serves the font that the pages name', async () => {
  await server.guest
    .get('/fonts/600.woff2')
    .expect(200)
    .expect('Content-Type', 'font/woff2');
});

test('names the iOS app once the team id is set', async () => {
  server.context.settings.appleTeamId = 'ABCDE12345';

  const response = await server.guest.get(
    '/.well-known/apple-app-site-association',
  );

  expect(response.body.applinks.details[0].appIDs).toEqual([
    'ABCDE12345.com.pahiya.app',
  ]);
});
