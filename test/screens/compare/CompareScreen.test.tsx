import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildModelDetail,
  buildModelSummary,
  buildPage,
  buildVariant,
} from '../../factories/catalogue';
import {closeApp, renderApp} from '../../support/renderApp';
import {pressButton} from '../../support/sellForm';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const VARIANTS = [
  buildVariant({id: 'e', name: 'E'}),
  buildVariant({id: 'sx', name: 'SX', fuel: 'diesel', specs: {}}),
  buildVariant({id: 'king', name: 'King'}),
];

function createVariantsHandler(variants = VARIANTS) {
  return ({query}) =>
    buildPage(
      query.ids
        .split(',')
        .flatMap(id => variants.filter(variant => variant.id === id))
        .map(variant => ({...variant, model: buildModelSummary()})),
    );
}

function startCatalogueApi(routes = {}) {
  return startFakeApi({
    'GET /models': buildPage([buildModelSummary()]),
    'GET /models/creta': buildModelDetail({variants: VARIANTS}),
    'GET /variants': createVariantsHandler(),
    ...routes,
  });
}

function findColumn(variantName: string) {
  return screen.findByLabelText(`Remove Creta ${variantName} from Compare`);
}

async function compareVariants(names: string[], routes = {}) {
  const api = await startCatalogueApi(routes);
  const {device} = await renderApp({api, path: 'm/creta'});
  for (const name of names) {
    await pressButton(`Add ${name} to Compare`);
  }
  await pressButton('Compare');
  return {api, device};
}

test("the shortcut adds the model's variant and asks for a second car", async () => {
  await compareVariants([]);

  expect(await findColumn('E')).toBeOnTheScreen();
  expect(screen.getByText('Add one more car')).toBeOnTheScreen();
});

test('a bike has no Compare action', async () => {
  const api = await startFakeApi({
    'GET /models/creta': buildModelDetail({vehicleType: 'bike'}),
  });

  await renderApp({api, path: 'm/creta'});

  await screen.findByRole('button', {name: 'EMI'});
  expect(screen.queryByRole('button', {name: /Compare/})).not.toBeOnTheScreen();
});

test('the picker adds a car to an empty comparison', async () => {
  await renderApp({api: await startCatalogueApi(), path: 'compare'});

  await pressButton('Add a car');
  await pressButton(/Creta/);
  fireEvent.press(await screen.findByRole('radio', {name: /^SX/}));

  expect(await findColumn('SX')).toBeOnTheScreen();
});

test("the picker's search offers cars only", async () => {
  const models = [
    buildModelSummary({id: 'city', name: 'City'}),
    buildModelSummary({id: 'shine', name: 'Shine', vehicleType: 'bike'}),
  ];
  const api = await startCatalogueApi({'GET /search': {models}});
  await renderApp({api, path: 'compare'});
  await pressButton('Add a car');

  fireEvent.changeText(await screen.findByRole('searchbox'), 'honda');

  expect(await screen.findByText('City')).toBeOnTheScreen();
  expect(screen.queryByText('Shine')).not.toBeOnTheScreen();
});

test('marks the rows that differ', async () => {
  await compareVariants(['E', 'SX']);

  expect(
    await screen.findByLabelText(
      'Fuel, differs. Creta E: Petrol. Creta SX: Diesel',
    ),
  ).toBeOnTheScreen();
});

test('shows a dash for a spec that a variant lacks', async () => {
  await compareVariants(['E', 'SX']);

  expect(await screen.findByLabelText(/^Power, /)).toHaveTextContent(
    'Power113 bhp–',
  );
});

test('"differences only" hides the rows that match', async () => {
  await compareVariants(['E', 'SX']);

  fireEvent.press(
    await screen.findByRole('switch', {name: 'Show differences only'}),
  );

  expect(screen.getByLabelText(/^Fuel, differs/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Transmission\./)).not.toBeOnTheScreen();
});

test("a column's header switches its variant", async () => {
  await compareVariants(['E', 'SX']);

  await pressButton(/^Creta SX/);
  fireEvent.press(await screen.findByRole('radio', {name: /^King/}));

  expect(
    await screen.findByLabelText(/^Fuel\. Creta E: .*Creta King: /),
  ).toBeOnTheScreen();
});

test('refuses a switch to a variant that is already compared', async () => {
  await compareVariants(['E', 'SX']);

  await pressButton(/^Creta SX/);
  fireEvent.press(await screen.findByRole('radio', {name: /^E/}));

  expect(
    await screen.findByText('That variant is already in Compare.'),
  ).toBeOnTheScreen();
});

test('removing a car offline keeps the others on screen', async () => {
  const {api} = await compareVariants(['E', 'SX', 'King']);
  const removeButton = await findColumn('SX');
  api.setReachable(false);

  fireEvent.press(removeButton);

  await screen.findByText('Offline');
  expect(
    screen.getByLabelText(/^Fuel\. Creta E: .*Creta King: /),
  ).toBeOnTheScreen();
});

test('keeps the cars across an offline restart', async () => {
  const {api, device} = await compareVariants(['E', 'SX']);
  await findColumn('SX');
  await closeApp();
  api.setReachable(false);

  await renderApp({api, device, path: 'compare'});

  expect(await findColumn('SX')).toBeOnTheScreen();
});

test('drops a variant that the catalogue no longer has', async () => {
  await compareVariants(['E', 'SX', 'King'], {
    'GET /variants': createVariantsHandler(VARIANTS.slice(1)),
  });

  expect(
    await screen.findByText(/no longer in our catalogue/),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: 'Add a car'}),
  ).toBeOnTheScreen();
});

test('keeps the cars when loading fails', async () => {
  const {api} = await compareVariants(['E', 'SX'], {
    'GET /variants': createErrorResponse(500, 'INTERNAL_ERROR'),
  });
  await screen.findByText("Couldn't load your cars");
  api.routes['GET /variants'] = createVariantsHandler();

  await pressButton('Retry');

  expect(await findColumn('SX')).toBeOnTheScreen();
});
