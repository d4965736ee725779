import type {AppDriver} from '../../../dev/automation/createAppDriver';
import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import type {Scenes} from '../Scene';

const REVIEWS_PATH = /\/reviews$/;
const SAMPLE_TEXT =
  'Two years and 30,000 km in, it has needed nothing but routine service.';

async function openPopularModel(app: AppDriver, suffix: string): Promise<void> {
  const {items} = await app.fetchJson<{items: {id: string}[]}>(
    '/models?vehicleType=car',
  );
  await app.openPath(`/m/${items[0]?.id}${suffix}`);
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
  'form-invalid': async ({app, page, t}) => {
    await app.signIn(testPhoneNumbers.editor);
    await openPopularModel(app, '/write-review');
    await page.getByRole('button', {name: t('reviews.post')}).click();
  },
  'mine-offline': async context => {
    await scenes.mine?.(context);
    await context.page.getByText(SAMPLE_TEXT).first().waitFor();
    await context.app.goOffline();
  },
  mine: async ({app}) => {
    const {items} = await app.fetchJson<{items: {name: string}[]}>(
      '/models?limit=2',
    );
    await app.stubResponse('/me/reviews', {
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
    await app.signIn(testPhoneNumbers.buyer);
    await app.openPath('/my-reviews');
  },
  'mine-empty': async ({app}) => {
    await app.signIn(testPhoneNumbers.editor);
    await app.openPath('/my-reviews');
  },
  'mine-signed-out': ({app}) => app.openPath('/my-reviews'),
};
