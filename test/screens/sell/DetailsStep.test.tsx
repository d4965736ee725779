import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {
  buildModelDetail,
  buildModelSummary,
  buildPage,
  buildVariant,
} from '../../factories/catalogue';
import {renderApp} from '../../support/renderApp';
import {
  fillDetails,
  pressButton,
  selectOption,
  typeText,
} from '../../support/sellForm';
import {createErrorResponse} from '../../support/startFakeApi';
import {startSellApi} from './renderSell';

const dieselVariant = buildVariant({
  name: 'SX AT',
  fuel: 'diesel',
  transmission: 'automatic',
});

async function renderDetailsStep(routes = {}) {
  const api = await startSellApi({
    'GET /models': buildPage([buildModelSummary()]),
    'GET /models/creta': buildModelDetail({variants: [dieselVariant]}),
    ...routes,
  });
  await renderApp({api, path: 'sell'});
  return api;
}

async function selectDieselCreta() {
  await selectOption('Brand', 'Hyundai');
  await selectOption('Model', 'Creta');
  await selectOption('Variant', 'SX AT');
}

test('offers the launched and discontinued models of every page', async () => {
  const getz = buildModelSummary({id: 'getz', name: 'Getz'});
  const api = await renderDetailsStep({
    'GET /models': ({query}) =>
      query.cursor
        ? buildPage([getz])
        : buildPage([buildModelSummary()], 'next'),
  });
  await selectOption('Brand', 'Hyundai');

  await selectOption('Model', 'Getz');

  expect(await screen.findByLabelText('Model, Getz')).toBeVisible();
  expect(api.getRequests('GET /models')[0].query).toMatchObject({
    brandId: 'hyundai',
    status: 'launched,discontinued',
  });
});

test('a variant prefills fuel and transmission', async () => {
  await renderDetailsStep();

  await selectDieselCreta();

  expect(await screen.findByLabelText('Transmission, Automatic')).toBeVisible();
  expect(screen.getByRole('radio', {name: 'Diesel'})).toBeChecked();
});

test('another vehicle type resets brand, model and variant', async () => {
  await renderDetailsStep();
  await selectDieselCreta();

  fireEvent.press(screen.getByRole('tab', {name: 'Bike'}));

  expect(await screen.findByLabelText('Brand')).toBeVisible();
  expect(screen.getByLabelText('Model')).toBeVisible();
  expect(screen.getByLabelText('Variant')).toBeVisible();
});

test('choosing the same brand again keeps the model', async () => {
  await renderDetailsStep();
  await selectDieselCreta();

  await selectOption('Brand', 'Hyundai');

  expect(await screen.findByLabelText('Model, Creta')).toBeVisible();
});

test('accepts typed names while the brands cannot be loaded', async () => {
  await renderDetailsStep({
    'GET /brands': createErrorResponse(503, 'SERVICE_UNAVAILABLE'),
  });
  await screen.findByText("Couldn't load the list");
  await fillDetails();

  await pressButton('Next');

  expect(await screen.findByText('2019 Premier Rio')).toBeVisible();
});

test('shows an error under each missing field', async () => {
  await renderDetailsStep();

  await pressButton('Next');

  expect(await screen.findAllByRole('alert')).toHaveLength(9);
});

test('removes an error once its field is corrected', async () => {
  await renderDetailsStep();
  await fillDetails({year: '2050'});
  await pressButton('Next');
  await screen.findByText('Year must be 1980–current');

  await typeText('Year', '2020');

  await waitFor(() =>
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen(),
  );
});

test('moves from a typed brand to the model name', async () => {
  await renderDetailsStep();
  await selectOption('Brand', 'Other');
  const focusInput = jest.spyOn(TextInput.prototype, 'focus');

  fireEvent(screen.getByLabelText('Brand name'), 'submitEditing');

  expect(focusInput.mock.contexts.at(-1)).toMatchObject({
    props: {'aria-label': 'Model name'},
  });
});

test('groups the digits of a price when the field loses focus', async () => {
  await renderDetailsStep();
  await typeText('Price', '४८५०००');

  fireEvent(screen.getByLabelText('Price'), 'blur', {nativeEvent: {}});

  expect(await screen.findByDisplayValue('4,85,000')).toBeVisible();
});
