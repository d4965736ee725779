import type {SceneContext, Scenes} from '../Scene';

async function searchFor(
  {app, page}: SceneContext,
  text: string,
): Promise<void> {
  await app.openPath('/search');
  const request = page.waitForRequest(/\/search\?q=/);
  await page.getByRole('searchbox').fill(text);
  await request;
}

async function writeFeedback({app, page, t}: SceneContext): Promise<void> {
  await app.openPath('/feedback');
  await page
    .getByLabel(t('feedback.label'))
    .fill('Please add a way to compare two scooters.');
}

export const scenes: Scenes = {
  suggestions: ({app}) => app.openPath('/search'),
  recent: async context => {
    const {page, t} = context;
    await searchFor(context, 'swift');
    await page.getByRole('searchbox').press('Enter');
    await page.getByLabel(t('common.clearSearch')).click();
  },
  results: context => searchFor(context, 'swfit'),
  'results-articles': context => searchFor(context, 'winter'),
  offline: async context => {
    await searchFor(context, 'swift');
    await context.page.getByText(context.t('search.groups.listings')).waitFor();
    await context.app.goOffline();
  },
  'offline-uncached': async context => {
    await context.app.goOffline();
    await searchFor(context, 'swift');
  },
  'feedback-offline': async context => {
    await writeFeedback(context);
    await context.app.goOffline();
  },
  loading: async context => {
    await context.app.stallRequests('/search');
    await searchFor(context, 'creta');
  },
  empty: context => searchFor(context, 'qzxw'),
  error: async context => {
    await context.app.failRequests('/search');
    await searchFor(context, 'creta');
  },
  feedback: ({app}) => app.openPath('/feedback'),
  'feedback-discard': async context => {
    await writeFeedback(context);
    await context.page
      .getByLabel(context.t('common.back'), {exact: true})
      .click();
  },
  'feedback-sent': async context => {
    await context.app.stubResponse('/feedback', {});
    await writeFeedback(context);
    await context.page
      .getByRole('button', {name: context.t('feedback.send'), exact: true})
      .click();
  },
};
