import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../../src/calendar.js';
import {brands} from '../../src/db/schema/catalogue.js';
import {createArticle} from '../factories/articles.js';
import {createBrand, createModel} from '../factories/catalogue.js';
import {createListing} from '../factories/listings.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function fetchResults(q: string, city?: string) {
  return (await server.guest.get('/search').query({q, city}).expect(200)).body;
}

test('finds a misspelled model with its listings and articles', async () => {
  const model = await createModel(server, {name: 'Swift'});
  const listing = await createListing(server, {modelId: model.id});
  const article = await createArticle(server, {modelIds: [model.id]});
  await createListing(server);
  await createArticle(server);

  expect(await fetchResults('swfit')).toMatchObject({
    models: [{id: model.id}],
    listings: [{id: listing.id}],
    articles: [{id: article.id}],
  });
});

test('ranks a whole name above a more popular longer one', async () => {
  await createModel(server, {name: 'Thar Roxx', viewerCount: 50});
  await createModel(server, {name: 'Thar'});

  expect((await fetchResults('thar')).models).toMatchObject([
    {name: 'Thar'},
    {name: 'Thar Roxx'},
  ]);
});

test('narrows listings to a typed year', async () => {
  const {id: modelId} = await createModel(server, {name: 'Creta'});
  await createListing(server, {modelId, year: 2019});
  await createListing(server, {modelId, year: 2021});

  expect((await fetchResults('creta २०१९')).listings).toMatchObject([
    {year: 2019},
  ]);
});

test('ranks listings in the given city first', async () => {
  const {id: modelId} = await createModel(server, {name: 'Creta'});
  const postedAt = addDays(server.clock.now(), -5);
  await createListing(server, {modelId, city: 'pune', postedAt});
  await createListing(server, {modelId, city: 'delhi'});

  expect((await fetchResults('creta', 'pune')).listings).toMatchObject([
    {city: 'pune'},
    {city: 'delhi'},
  ]);
});

test.each(['pending', 'sold', 'rejected', 'expired'] as const)(
  'omits a %s listing',
  async status => {
    const {id: modelId} = await createModel(server, {name: 'Creta'});
    await createListing(server, {modelId, status});

    expect((await fetchResults('creta')).listings).toEqual([]);
  },
);

test('finds a listing by the model name that its seller typed', async () => {
  const {id: brandId} = await createBrand(server, {name: 'Maruti Suzuki'});
  await createModel(server, {brandId});
  await createListing(server, {brandId, customModelName: 'Zen Estilo'});

  expect((await fetchResults('maruti zen')).listings).toMatchObject([
    {modelName: 'Zen Estilo'},
  ]);
});

test('ranks a typed model name in the given city above a newer one elsewhere', async () => {
  const typedName = {customBrandName: 'Premier', customModelName: 'Padmini'};
  const postedAt = addDays(server.clock.now(), -5);
  await createListing(server, {...typedName, city: 'mumbai', postedAt});
  await createListing(server, {...typedName, city: 'pune'});

  expect((await fetchResults('padmini', 'mumbai')).listings).toMatchObject([
    {city: 'mumbai'},
    {city: 'pune'},
  ]);
});

test('finds an article by words of its title, the last one incomplete', async () => {
  const {id} = await createArticle(server, {title: 'Driving in winter fog'});
  await createArticle(server, {title: 'Winter tyres'});

  expect((await fetchResults('fog wint')).articles).toMatchObject([{id}]);
});

test('finds an article that is years old', async () => {
  const {id} = await createArticle(server, {
    title: 'Fog lamps',
    publishedAt: new Date('2020-01-01'),
  });

  expect((await fetchResults('fog')).articles).toMatchObject([{id}]);
});

test('finds a model under the new name of its brand', async () => {
  const {id, brandId} = await createModel(server);
  await fetchResults('warm up');
  await server.db
    .update(brands)
    .set({name: 'Vinfast', version: 2})
    .where(eq(brands.id, brandId));
  // The one-second cache expires.
  server.context.responseCache.clear();

  expect((await fetchResults('vinfast')).models).toMatchObject([{id}]);
});

test('finds nothing for nonsense', async () => {
  await createListing(server);
  await createArticle(server);

  expect(await fetchResults('zzqxv')).toEqual({
    models: [],
    listings: [],
    articles: [],
  });
});

test.each(['a', ' a ', 'a'.repeat(101), 'a\0b'])('rejects q=%j', async q => {
  await server.guest.get('/search').query({q}).expect(422);
});

test('answers any text without a server error', async () => {
  await createModel(server, {name: 'Swift'});
  const text = fc.oneof(
    fc.string(),
    fc.string({unit: 'grapheme'}),
    fc.string().map(suffix => `swift ${suffix}`),
  );

  await fc.assert(
    fc.asyncProperty(text, async q => {
      const response = await server.guest.get('/search').query({q});
      expect([200, 422]).toContain(response.status);
    }),
  );
});
