import type {AppDriver} from '../../../dev/automation/createAppDriver';
import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import type {SceneContext, Scenes} from '../Scene';

const REVIEWS_PATH = /\/reviews$/;
const OWN_REVIEWS_PATH = '/me/reviews';
const SAMPLE_TEXT =
  'Two years and 30,000 km in, it has needed nothing but routine service.';

async function openPopularModel(app: AppDriver, suffix: string): Promise<void> {
  const {items} = await app.fetchJson<{items: {id: string}[]}>(
    '/models?vehicleType=car',
  );
  await app.openPath(`/m/${items[0]?.id}${suffix}`);
}

async function openForm(app: AppDriver): Promise<void> {
  await app.signIn(testPhoneNumbers.editor);
  await openPopularModel(app, '/write-review');
}

async function openMyReviews(app: AppDriver): Promise<void> {
  await app.signIn(testPhoneNumbers.editor);
  await app.openPath('/my-reviews');
}

async function stubOwnReviews(app: AppDriver): Promise<void> {
  const {items} = await app.fetchJson<{items: {name: string}[]}>(
    '/models?limit=2',
  );
  await app.stubResponse(OWN_REVIEWS_PATH, {
    items: items.map(model => ({
      ...model,
      modelName: model.name,
      stars: 4,
      text: SAMPLE_TEXT,
      isOwn: true,
      createdAt: new Date(),
    })),
    nextCursor: null,
  });
}

async function goOfflineOnceLoaded({app, page}: SceneContext): Promise<void> {
  await page.getByText(SAMPLE_TEXT).first().waitFor();
  await app.goOffline();
}

export const scenes: Scenes = {
  section: async ({app, page, t}) => {
    await openPopularModel(app, '');
    await page.getByText(t('reviews.readAll')).scrollIntoViewIfNeeded();
  },
  list: ({app}) => openPopularModel(app, '/reviews'),
  loading: async ({app}) => {
    await app.stallRequests(REVIEWS_PATH);
    await openPopularModel(app, '/reviews');
  },
  empty: async ({app}) => {
    await app.stubResponse(REVIEWS_PATH, {items: [], nextCursor: null});
    await openPopularModel(app, '/reviews');
  },
  error: async ({app}) => {
    await app.failRequests(REVIEWS_PATH);
    await openPopularModel(app, '/reviews');
  },
  offline: async ({app, page, t}) => {
    await openPopularModel(app, '/reviews');
    await page.getByText(t('reports.report')).first().waitFor();
    await app.goOffline();
  },
  form: ({app}) => openForm(app),
  'form-invalid': async ({app, page, t}) => {
    await openForm(app);
    await page.getByRole('button', {name: t('reviews.post')}).click();
  },
  'form-edit': async ({app}) => {
    await stubOwnReviews(app);
    await openForm(app);
  },
  'form-loading': async ({app}) => {
    await app.stallRequests(OWN_REVIEWS_PATH);
    await openForm(app);
  },
  'form-error': async ({app}) => {
    await app.failRequests(OWN_REVIEWS_PATH);
    await openForm(app);
  },
  'form-offline': async context => {
    await stubOwnReviews(context.app);
    await openForm(context.app);
    await goOfflineOnceLoaded(context);
  },
  'form-signed-out': ({app}) => openPopularModel(app, '/write-review'),
  mine: async ({app}) => {
    await stubOwnReviews(app);
    await openMyReviews(app);
  },
  'mine-loading': async ({app}) => {
    await app.stallRequests(OWN_REVIEWS_PATH);
    await openMyReviews(app);
  },
  'mine-empty': ({app}) => openMyReviews(app),
  'mine-error': async ({app}) => {
    await app.failRequests(OWN_REVIEWS_PATH);
    await openMyReviews(app);
  },
  'mine-offline': async context => {
    await stubOwnReviews(context.app);
    await openMyReviews(context.app);
    await goOfflineOnceLoaded(context);
  },
  'mine-signed-out': ({app}) => app.openPath('/my-reviews'),
};
