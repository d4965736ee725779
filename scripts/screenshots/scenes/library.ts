import type {AppDriver} from '../../../dev/automation/createAppDriver';
import type {SceneContext, Scenes} from '../Scene';

const BROCHURE_PATH = /^\/media\/brochures\//;

async function openBrochure(app: AppDriver): Promise<void> {
  const {items} = await app.fetchJson<{items: {id: string}[]}>(
    '/models?status=launched',
  );
  await app.openPath(`/m/${items[0]?.id}/brochure`);
}

async function renderBrochure({app, page}: SceneContext): Promise<void> {
  await openBrochure(app);
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await page.getByRole('progressbar').waitFor({state: 'hidden'});
}

async function fillLibrary(context: SceneContext): Promise<void> {
  const {app, page, t} = context;
  await renderBrochure(context);
  await app.openPath('/news?kind=review');
  for (const savedIndex of [0, 1, 2]) {
    await page.getByLabel(t('news.save.add')).first().click();
    await page.getByLabel(t('news.save.remove')).nth(savedIndex).waitFor();
    await page
      .getByLabel(t('news.save.pending'))
      .first()
      .waitFor({state: 'detached'});
  }
  await app.goOffline();
  await app.openPath('/library');
}

export const scenes: Scenes = {
  empty: ({app}) => app.openPath('/library'),
  list: fillLibrary,
  'delete-all': async context => {
    await fillLibrary(context);
    await context.page.getByText(context.t('library.deleteAll')).click();
  },
  'saved-article': async context => {
    const {page, t} = context;
    await fillLibrary(context);
    await page
      .getByText(`${t('library.types.article')} ·`)
      .first()
      .click();
  },
  brochure: renderBrochure,
  'brochure-downloading': async ({app}) => {
    await app.stallRequests(BROCHURE_PATH);
    await openBrochure(app);
  },
  'brochure-offline': async ({app}) => {
    await app.goOffline();
    await openBrochure(app);
  },
  'brochure-failed': async ({app}) => {
    await app.failRequests(BROCHURE_PATH);
    await openBrochure(app);
  },
};
