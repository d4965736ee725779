import type {SceneContext, Scenes} from '../Scene';

const QUOTE_PATH = /\/quote$/;

function pressButton({page}: SceneContext, name: string): Promise<void> {
  return page.getByRole('button', {name}).last().click();
}

async function openModel({app}: SceneContext, name: string): Promise<void> {
  const {models} = await app.fetchJson<{models: {id: string}[]}>(
    `/search?q=${name}`,
  );
  await app.openPath(`/m/${models[0]?.id}`);
}

async function openQuote(context: SceneContext, city?: string): Promise<void> {
  const {page, t} = context;
  await openModel(context, 'creta');
  await pressButton(context, t('model.actions.quote'));
  if (city) {
    await pressButton(context, t('quote.chooseCity'));
    await page.getByPlaceholder(t('home.searchCity')).fill(city);
    await page.getByRole('dialog').getByRole('radio').first().click();
  }
}

async function openPicker(context: SceneContext): Promise<void> {
  await pressButton(context, context.t('compare.addCar'));
  await context.page.getByText(context.t('compare.popularCars')).waitFor();
}

async function compareCars(
  context: SceneContext,
  names: string[],
): Promise<void> {
  const {app, page, t} = context;
  await app.openPath('/compare');
  for (const name of names) {
    await openPicker(context);
    await page.getByRole('searchbox').fill(name);
    await page.getByText(t('compare.popularCars')).waitFor({state: 'detached'});
    await pressButton(context, name);
    await page.getByRole('radio').first().click();
    await page
      .getByPlaceholder(t('compare.searchCars'))
      .waitFor({state: 'detached'});
  }
}

export const scenes: Scenes = {
  'quote-no-city': context => openQuote(context),
  quote: context => openQuote(context, 'Pune'),
  'quote-range': context => openQuote(context, 'Patna'),
  'quote-loading': async context => {
    await context.app.stallRequests(QUOTE_PATH);
    await openQuote(context, 'Pune');
  },
  'quote-error': async context => {
    await context.app.failRequests(QUOTE_PATH);
    await openQuote(context, 'Pune');
  },
  'quote-offline': async context => {
    await openQuote(context, 'Delhi');
    await context.page.getByText(context.t('quote.charges.fastag')).waitFor();
    await context.app.goOffline();
  },
  emi: ({app}) => app.openPath('/emi'),
  'emi-prefilled': ({app}) =>
    app.openPath(
      '/emi?price=1268869&vehicleName=Hyundai%20Creta%20E&isOnRoadPrice=true',
    ),
  'emi-invalid': async ({app, page, t}) => {
    await app.openPath('/emi');
    await page
      .getByRole('textbox', {name: t('emi.fields.principal')})
      .fill('900');
  },
  'emi-years': async context => {
    await context.app.openPath('/emi?price=60000000');
    await pressButton(context, context.t('emi.table.title'));
    await context.page
      .getByText(context.t('common.estimateDisclaimer'))
      .scrollIntoViewIfNeeded();
  },
  'compare-empty': context => compareCars(context, []),
  'compare-picker': async context => {
    await compareCars(context, []);
    await openPicker(context);
  },
  'compare-picker-empty': async context => {
    await compareCars(context, []);
    await openPicker(context);
    await context.page.getByRole('searchbox').fill('qzxw');
  },
  'compare-picker-error': async context => {
    await context.app.failRequests('/models');
    await compareCars(context, []);
    await pressButton(context, context.t('compare.addCar'));
  },
  'compare-one': context => compareCars(context, ['Creta']),
  'compare-two': context => compareCars(context, ['Creta', 'Swift']),
  compare: context => compareCars(context, ['Creta', 'Nexon', 'Brezza']),
  'compare-scrolled': async context => {
    await compareCars(context, ['Creta', 'Nexon', 'Brezza']);
    await context.app.scrollDown(450);
  },
  'compare-offline': async context => {
    await compareCars(context, ['Creta', 'Swift']);
    await context.page.getByRole('switch').waitFor();
    await context.app.goOffline();
  },
  'compare-loading': async context => {
    await context.app.stallRequests('/variants');
    await compareCars(context, ['Creta']);
  },
  'compare-error': async context => {
    await context.app.failRequests('/variants');
    await compareCars(context, ['Creta']);
  },
};
