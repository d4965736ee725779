import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import type {Scenes} from '../Scene';

export const scenes: Scenes = {
  guest: ({app}) => app.openPath('/'),
  'signed-in': async ({app, page, t}) => {
    await app.signIn(testPhoneNumbers.buyer);
    await app.openPath('/');
    await page.getByRole('button', {name: t('home.chooseCity')}).click();
    await page.getByRole('radio', {name: /Pune|पुणे/}).click();
    await page.getByRole('dialog').waitFor({state: 'hidden'});
  },
  browse: async ({app, page, t}) => {
    await app.openPath('/');
    await page.getByText(t('home.byBodyType')).scrollIntoViewIfNeeded();
  },
  'latest-news': async ({app, page, t}) => {
    await app.openPath('/');
    await page.getByText(t('home.trending')).waitFor();
    await app.scrollDown(9000);
  },
  'city-picker': async ({app, page, t}) => {
    await app.openPath('/');
    await page.getByRole('button', {name: t('home.chooseCity')}).click();
  },
  'city-picker-empty': async ({app, page, t}) => {
    await app.openPath('/');
    await page.getByRole('button', {name: t('home.chooseCity')}).click();
    await page.getByRole('searchbox').fill('qzxw');
  },
  loading: async ({app}) => {
    await app.stallRequests('/home');
    await app.openPath('/');
  },
  empty: async ({app}) => {
    await app.stubResponse('/home', {
      featuredArticles: [],
      trendingModels: [],
      upcomingModels: [],
      latestArticles: [],
    });
    await app.openPath('/');
  },
  error: async ({app}) => {
    await app.failRequests('/home');
    await app.openPath('/');
  },
  'offline-uncached': async ({app}) => {
    await app.goOffline();
    await app.openPath('/');
  },
  offline: async ({app, page, t}) => {
    await app.openPath('/');
    await page.getByText(t('home.trending')).waitFor();
    await app.goOffline();
  },
  'data-credits': ({app}) => app.openPath('/data-credits'),
};
