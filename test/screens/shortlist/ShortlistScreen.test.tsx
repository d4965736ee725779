import {screen, userEvent} from '@testing-library/react-native';
import {
  buildModelDetail,
  buildModelSummary,
  buildPage,
  buildVariant,
} from '../../factories/catalogue';
import {buildListingDetail} from '../../factories/listings';
import {closeApp, renderApp} from '../../support/renderApp';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const listing = buildListingDetail({id: 'swift', price: 485_000});

/** Saves the vehicle at `path` as a guest, then restarts the app on the Shortlist. */
async function shortlistAndRestart(path: string, routes: object) {
  const api = await startFakeApi({
    'GET /models/creta': buildModelDetail(),
    'GET /listings/swift': listing,
    ...routes,
  });
  const {device} = await renderApp({api, path});
  await userEvent.press(
    await screen.findByRole('button', {name: /to your shortlist/}),
  );
  await closeApp();
  await renderApp({api, path: 'shortlist', device});
}

test("shows a model's price drop since saving", async () => {
  await shortlistAndRestart('m/creta', {
    'GET /models': buildPage([buildModelSummary({priceMin: 1_050_000})]),
  });

  expect(await screen.findByText('₹23,000 less')).toBeOnTheScreen();
});

test("shows a listing's price drop since saving", async () => {
  await shortlistAndRestart('l/swift', {
    'GET /listings/statuses': {
      items: [{id: 'swift', status: 'live', price: 460_000}],
    },
  });

  expect(await screen.findByText('₹25,000 less')).toBeOnTheScreen();
});

test('says so when the current prices fail to load', async () => {
  await shortlistAndRestart('l/swift', {
    'GET /listings/statuses': createErrorResponse(500, 'INTERNAL_ERROR'),
  });

  expect(
    await screen.findByText(/Couldn't check today's prices/),
  ).toBeOnTheScreen();
});

test('marks a listing that has been sold', async () => {
  await shortlistAndRestart('l/swift', {
    'GET /listings/statuses': {
      items: [{id: 'swift', status: 'sold', price: 485_000}],
    },
  });

  expect(await screen.findByText('Sold')).toBeOnTheScreen();
});

test('marks a listing that has been deleted', async () => {
  await shortlistAndRestart('l/swift', {'GET /listings/statuses': {items: []}});

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test("sends a car's base variant to Compare", async () => {
  const variants = buildPage([{...buildVariant(), model: buildModelSummary()}]);
  await shortlistAndRestart('m/creta', {
    'GET /models': buildPage([buildModelSummary()]),
    'GET /variants': variants,
  });

  await userEvent.press(screen.getByRole('button', {name: 'Add to Compare'}));

  expect(await screen.findByText('Add one more car')).toBeOnTheScreen();
});

test('removes a vehicle through its heart', async () => {
  await shortlistAndRestart('m/creta', {
    'GET /models': buildPage([buildModelSummary()]),
  });

  await userEvent.press(
    screen.getByRole('button', {
      name: 'Remove Hyundai Creta from your shortlist',
    }),
  );

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
