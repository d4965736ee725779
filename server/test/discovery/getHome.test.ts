import {expect, test} from 'vitest';
import {addDays} from '../../src/calendar.js';
import {createArticle} from '../factories/articles.js';
import {createModel} from '../factories/catalogue.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function fetchHome() {
  return (await server.guest.get('/home').expect(200)).body;
}

test('ranks launched cars and bikes by viewers, then by rating', async () => {
  await createModel(server, {name: 'City', viewerCount: 5, editorRating: 7});
  await createModel(server, {name: 'Thar', viewerCount: 5, editorRating: 9});
  await createModel(server, {name: 'R15', viewerCount: 6, vehicleType: 'bike'});
  await createModel(server, {viewerCount: 9, status: 'discontinued'});

  expect((await fetchHome()).trendingModels).toMatchObject([
    {name: 'R15'},
    {name: 'Thar'},
    {name: 'City'},
  ]);
});

test('lists the nearest launch first', async () => {
  await createModel(server, {status: 'upcoming', expectedLaunch: '2040-06-01'});
  await createModel(server, {status: 'upcoming', expectedLaunch: '2040-02-01'});

  expect((await fetchHome()).upcomingModels).toMatchObject([
    {expectedLaunch: '2040-02-01'},
    {expectedLaunch: '2040-06-01'},
  ]);
});

test('does not repeat a featured article among the latest', async () => {
  for (const ageDays of [0, 1, 2, 3, 4]) {
    const publishedAt = addDays(server.clock.now(), -ageDays);
    await createArticle(server, {title: `Day ${ageDays}`, publishedAt});
  }

  const home = await fetchHome();

  expect(home.featuredArticles).toHaveLength(4);
  expect(home.latestArticles).toMatchObject([{title: 'Day 4'}]);
});
