import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  buildModelDetail,
  buildModelSummary,
  buildPage,
} from '../../factories/catalogue';
import {buildHome} from '../../factories/home';
import {closeApp, renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

test('paints the cached Home before the server answers', async () => {
  const api = await startFakeApi({'GET /home': buildHome()});
  const {device} = await renderApp({api});
  await screen.findByText('Creta');
  await closeApp();
  api.routes['GET /home'] = () => new Promise(() => {});

  await renderApp({api, device});

  expect(screen.getByText('Creta')).toBeOnTheScreen();
});

test('refreshes when the connection returns', async () => {
  const api = await startFakeApi({'GET /home': buildHome()});
  const {device} = await renderApp({api});
  await screen.findByText('Creta');
  act(() => device.networkStatus.setConnected(false));
  api.routes['GET /home'] = buildHome({
    trendingModels: [buildModelSummary({name: 'Venue'})],
  });

  act(() => device.networkStatus.setConnected(true));

  expect(await screen.findByText('Venue')).toBeOnTheScreen();
});

test('offers Retry, not an empty page, when offline with nothing cached', async () => {
  const api = await startFakeApi();
  api.setReachable(false);

  await renderApp({api});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('remembers a city that was found by its former name', async () => {
  const api = await startFakeApi({'GET /home': buildHome()});
  const {device} = await renderApp({api});
  await userEvent.press(screen.getByRole('button', {name: 'Choose your city'}));
  await userEvent.paste(
    screen.getByLabelText('Search for a city'),
    'bangalore',
  );
  await userEvent.press(screen.getByText('Bengaluru'));
  await closeApp();

  await renderApp({api, device});

  expect(
    screen.getByRole('button', {name: 'Change city, now Bengaluru'}),
  ).toBeOnTheScreen();
});

test('opens Research filtered by the pressed budget', async () => {
  const api = await startFakeApi({
    'GET /home': buildHome(),
    'GET /models': buildPage([]),
  });
  await renderApp({api});

  await userEvent.press(
    await screen.findByRole('button', {name: '₹6 – 10 Lakh'}),
  );

  await waitFor(() =>
    expect(api.getRequests('GET /models')[0].query).toMatchObject({
      priceMin: '600000',
      priceMax: '1000000',
    }),
  );
});

test('lists an opened model under Recently viewed', async () => {
  const api = await startFakeApi({
    'GET /home': buildHome({trendingModels: []}),
    'GET /models/creta': buildModelDetail(),
  });
  await renderApp({api, path: 'm/creta'});
  await screen.findByText("Editor's verdict");

  await userEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Recently viewed')).toBeOnTheScreen();
  expect(screen.getByText('Hyundai Creta')).toBeOnTheScreen();
});
