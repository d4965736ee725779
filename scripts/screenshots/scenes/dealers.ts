import {pressButton} from '../pressButton';
import type {SceneContext, Scenes} from '../Scene';

/** The camera's animation, then the tiles' load. */
const MAP_SETTLE_MS = 1_500;
const ANDHERI = {latitude: 19.105, longitude: 72.86};

export const scenes: Scenes = {
  'location-denied': async ({page, app, t}) => {
    await app.openPath('/dealers');
    await page.getByText(t('dealers.locationProblem.denied')).waitFor();
  },
  country: async ({page, app, t}) => {
    await app.openPath('/dealers');
    await page.getByRole('button', {name: t('common.close')}).click();
  },
  mumbai: context => openCity(context, 'Mumbai'),
  delhi: context => openCity(context, 'Delhi'),
  nearby: openNearby,
  list: async context => {
    await openNearby(context);
    await showList(context);
  },
  dealer: openNearestDealer,
  'no-dialler': async context => {
    await openNearestDealer(context);
    await pressButton(context, context.t('dealers.call'));
  },
  brands: async context => {
    await openNearby(context);
    await pressButton(context, context.t('dealers.brand'));
  },
  'unknown-brand': async context => {
    await openNearby(context, '?brandId=unknown');
    await context.page.getByText(context.t('dealers.unknownBrand')).waitFor();
  },
  empty: context => openCity(context, 'Nashik'),
  loading: async context => {
    await context.app.stallRequests(/^\/dealers/);
    await openNearby(context);
  },
  error: async context => {
    await context.app.failRequests(/^\/dealers/);
    await openNearby(context);
  },
  'list-empty': async context => {
    await openCity(context, 'Nashik');
    await showList(context);
  },
  'list-loading': async context => {
    await context.app.stallRequests(/^\/dealers/);
    await openNearby(context);
    await showList(context);
  },
  'list-error': async context => {
    await context.app.failRequests(/^\/dealers/);
    await openNearby(context);
    await showList(context);
  },
  'offline-uncached': async context => {
    await context.app.goOffline();
    await openNearby(context);
  },
  offline: async context => {
    await openNearestDealer(context);
    await context.app.goOffline();
  },
};

async function openCity(
  {page, app, t}: SceneContext,
  name: string,
): Promise<void> {
  await app.openPath('/dealers');
  await page.getByPlaceholder(t('home.searchCity')).fill(name);
  await page.getByRole('dialog').getByRole('radio').first().click();
  await page.waitForTimeout(MAP_SETTLE_MS);
}

async function openNearby(
  {page, app}: SceneContext,
  query = '',
): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(ANDHERI);
  await app.openPath(`/dealers${query}`);
  await page.waitForTimeout(MAP_SETTLE_MS);
}

async function openNearestDealer(context: SceneContext): Promise<void> {
  await openNearby(context);
  await showList(context);
  await context.page
    .getByRole('button', {name: /Andheri/})
    .first()
    .click();
  if (isPhone(context)) {
    await pressButton(context, context.t('dealers.showMap'));
  }
}

async function showList(context: SceneContext): Promise<void> {
  if (isPhone(context)) {
    await pressButton(context, context.t('dealers.showList'));
  }
}

function isPhone({page}: SceneContext): boolean {
  return page.viewportSize()!.width < 600;
}
