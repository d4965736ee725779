import {screen, userEvent} from '@testing-library/react-native';
import {
  buildModelDetail,
  buildModelSummary,
  buildPage,
} from '../../factories/catalogue';
import {closeApp, renderApp} from '../../support/renderApp';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const creta = buildModelSummary();
const city = buildModelSummary({id: 'city', name: 'City', bodyType: 'sedan'});

test('needs one request for its first paint', async () => {
  const api = await startFakeApi({'GET /models': buildPage([creta])});

  await renderApp({api, path: 'research'});

  expect(await screen.findByText('₹10.73 – 20.20 Lakh')).toBeOnTheScreen();
  expect(api.getRequests('GET /models')).toHaveLength(1);
  expect(api.getRequests('GET /brands')).toHaveLength(0);
});

test('does not blame filters for an empty catalogue', async () => {
  const api = await startFakeApi({'GET /models': buildPage([])});

  await renderApp({api, path: 'research'});

  expect(await screen.findByText('No cars yet')).toBeOnTheScreen();
});

test('clears the filters when no model matches them', async () => {
  const api = await startFakeApi({
    'GET /models': ({query}) => buildPage(query.bodyType ? [] : [creta]),
  });
  await renderApp({api, path: 'research?segment=newCars&bodyType=sedan'});

  await userEvent.press(await screen.findByText('Clear filters'));

  expect(await screen.findByText('Creta')).toBeOnTheScreen();
});

test('filters by the chosen body type', async () => {
  const api = await startFakeApi({
    'GET /models': ({query}) =>
      buildPage(query.bodyType === 'sedan' ? [city] : [creta]),
  });
  await renderApp({api, path: 'research'});

  await userEvent.press(screen.getByRole('button', {name: 'Body type'}));
  await userEvent.press(screen.getByRole('checkbox', {name: 'Sedan'}));

  expect(await screen.findByText('City')).toBeOnTheScreen();
  expect(screen.queryByText('Creta')).not.toBeOnTheScreen();
});

test('appends the next page', async () => {
  const api = await startFakeApi({
    'GET /models': ({query}) =>
      query.cursor ? buildPage([city]) : buildPage([creta], 'next'),
  });

  await renderApp({api, path: 'research'});

  expect(await screen.findByText('City')).toBeOnTheScreen();
  expect(screen.getByText('Creta')).toBeOnTheScreen();
});

test('recovers from a failed load with Retry', async () => {
  const api = await startFakeApi({
    'GET /models': createErrorResponse(503, 'SERVICE_UNAVAILABLE'),
  });
  await renderApp({api, path: 'research'});
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  api.routes['GET /models'] = buildPage([creta]);

  await userEvent.press(retryButton);

  expect(await screen.findByText('Creta')).toBeOnTheScreen();
});

test('shows the last good list under the Offline banner after a restart', async () => {
  const api = await startFakeApi({'GET /models': buildPage([creta])});
  const {device} = await renderApp({api, path: 'research'});
  await screen.findByText('Creta');
  await closeApp();
  api.setReachable(false);

  await renderApp({api, path: 'research', device});

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Creta')).toBeOnTheScreen();
});

test('opens a model from its card', async () => {
  const api = await startFakeApi({
    'GET /models': buildPage([creta]),
    'GET /models/creta': buildModelDetail({name: 'Creta Knight'}),
  });
  await renderApp({api, path: 'research'});

  await userEvent.press(await screen.findByText('Creta'));

  expect(await screen.findByText('Creta Knight')).toBeOnTheScreen();
});
