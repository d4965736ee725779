import type {Page} from '@playwright/test';
import type {AppDriver} from '../../../dev/automation/createAppDriver';
import type {Scenes} from '../Scene';

const ARTICLE_PATH = /^\/articles\/./;

async function openFirstReview(app: AppDriver): Promise<void> {
  const {items} = await app.fetchJson<{items: {id: string}[]}>(
    '/articles?kind=review',
  );
  await app.openPath(`/a/${items[0]?.id}`);
}

function scrollArticleTo(page: Page, selector: string): Promise<void> {
  return page
    .frameLocator('iframe')
    .locator(selector)
    .first()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}

export const scenes: Scenes = {
  list: ({app}) => app.openPath('/news'),
  offline: async ({app, page, t}) => {
    await app.openPath('/news?kind=review');
    await page.getByLabel(t('news.save.add')).nth(1).click();
    await page.getByText(t('news.save.saved')).waitFor();
    await app.goOffline();
  },
  'offline-uncached': async ({app}) => {
    await app.goOffline();
    await app.openPath('/news');
  },
  loading: async ({app}) => {
    await app.stallRequests('/articles');
    await app.openPath('/news');
  },
  empty: async ({app}) => {
    await app.stubResponse('/articles', {items: [], nextCursor: null});
    await app.openPath('/news');
  },
  error: async ({app}) => {
    await app.failRequests('/articles');
    await app.openPath('/news');
  },
  article: ({app}) => openFirstReview(app),
  'article-table': async ({app, page}) => {
    await openFirstReview(app);
    await scrollArticleTo(page, 'table');
  },
  'article-models': async ({app, page}) => {
    await openFirstReview(app);
    await scrollArticleTo(page, '.model');
  },
  'article-offline': async ({app, page}) => {
    await openFirstReview(app);
    await page.frameLocator('iframe').locator('h1').waitFor();
    await app.goOffline();
  },
  'article-loading': async ({app}) => {
    await app.stallRequests(ARTICLE_PATH);
    await openFirstReview(app);
  },
  'article-error': async ({app}) => {
    await app.failRequests(ARTICLE_PATH);
    await openFirstReview(app);
  },
  'article-not-found': ({app}) => app.openPath('/a/unknown'),
};
