import {screen} from '@testing-library/react-native';
import {buildPage} from '../../factories/catalogue';
import {buildDealer, buildDealerPage} from '../../factories/dealers';
import {closeApp} from '../../support/renderApp';
import {setWindowSize} from '../../support/setWindowSize';
import {createErrorResponse} from '../../support/startFakeApi';
import {
  chooseOption,
  createDeviceWithLocation,
  findPin,
  gulmohar,
  openDealers,
  pressButton,
  startDealersApi,
} from './openDealers';

const neem = buildDealer({id: 'neem', name: 'Neem Cars'});

test('prefills the filters from the route', async () => {
  const api = await startDealersApi();

  await openDealers(api, {query: '?vehicleType=car&brandId=hyundai'});

  await findPin('Gulmohar Motors');
  expect(await screen.findByRole('button', {name: 'Hyundai'})).toBeSelected();
  expect(api.getRequests('GET /dealers')[0].query.brandId).toBe('hyundai');
});

test('choosing a brand removes the pins of other brands', async () => {
  const api = await startDealersApi({
    'GET /dealers/pins': ({query}) => buildPage(query.brandId ? [] : [neem]),
  });
  await openDealers(api);
  await findPin('Neem Cars');

  await pressButton('Brand');
  await chooseOption('Hyundai');

  await findPin('Gulmohar Motors');
  expect(screen.queryByLabelText('Pin: Neem Cars')).not.toBeOnTheScreen();
});

test('changing the vehicle type clears the brand', async () => {
  const api = await startDealersApi({
    'GET /dealers': ({query}) =>
      buildDealerPage(
        query.vehicleType === 'bike' && !query.brandId ? [neem] : [],
      ),
  });
  await openDealers(api, {query: '?brandId=hyundai'});

  await chooseOption('Bikes');

  expect(await findPin('Neem Cars')).toBeOnTheScreen();
});

test('a city without dealers offers the nearest city that has some', async () => {
  const api = await startDealersApi({
    'GET /dealers': ({query}) =>
      query.city === 'pune'
        ? buildDealerPage([gulmohar])
        : buildDealerPage([], 'pune'),
  });
  const device = createDeviceWithLocation({status: 'denied'});
  await openDealers(api, {device});
  await chooseOption(/^Nashik/);
  await screen.findByText('No dealers in Nashik');

  await pressButton('Show Pune');

  expect(await findPin('Gulmohar Motors')).toBeOnTheScreen();
});

test('recovers from a failed load with Retry', async () => {
  const api = await startDealersApi({
    'GET /dealers': createErrorResponse(500, 'INTERNAL_ERROR'),
  });
  await openDealers(api);
  await screen.findByText("Couldn't load dealers");
  api.routes['GET /dealers'] = buildDealerPage([gulmohar]);

  await pressButton('Retry');

  expect(await findPin('Gulmohar Motors')).toBeOnTheScreen();
});

test('shows the last dealers and the Offline banner without a connection', async () => {
  const api = await startDealersApi();
  const {device} = await openDealers(api);
  await findPin('Gulmohar Motors');
  await closeApp();
  api.setReachable(false);

  await openDealers(api, {device});

  expect(await findPin('Gulmohar Motors')).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('a cluster that cannot be zoomed further lists its dealers', async () => {
  const api = await startDealersApi({
    'GET /dealers': buildDealerPage([gulmohar, neem]),
  });
  await openDealers(api);
  await findPin('Neem Cars');

  await pressButton('Cluster');
  await chooseOption(/Neem Cars/);

  expect(screen.getByRole('heading', {name: 'Neem Cars'})).toBeOnTheScreen();
});

test('drops an unknown brand of a link and says so', async () => {
  const api = await startDealersApi({
    'GET /dealers': ({query}) =>
      query.brandId
        ? createErrorResponse(422, 'VALIDATION_FAILED')
        : buildDealerPage([gulmohar]),
  });

  await openDealers(api, {query: '?brandId=unknown'});

  expect(await screen.findByText(/find that brand/)).toBeOnTheScreen();
  expect(await findPin('Gulmohar Motors')).toBeOnTheScreen();
});

describe('on a tablet', () => {
  const FIRST_DEALER_HEADING = {name: 'Gulmohar Motors'};
  beforeEach(() => setWindowSize(1280, 800));

  test('the list and the map show together', async () => {
    await openDealers(await startDealersApi());

    expect(await findPin('Gulmohar Motors')).toBeOnTheScreen();
    expect(await screen.findByText('5.4 km')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Show list')).not.toBeOnTheScreen();
  });

  test('the first dealer opens by itself', async () => {
    await openDealers(await startDealersApi());

    expect(
      await screen.findByRole('heading', FIRST_DEALER_HEADING),
    ).toBeOnTheScreen();
  });

  test('a failure shows once, in the list', async () => {
    const failure = createErrorResponse(500, 'INTERNAL_ERROR');
    const api = await startDealersApi({
      'GET /dealers': failure,
      'GET /dealers/pins': failure,
    });

    await openDealers(api);

    await screen.findByRole('heading', {name: "Couldn't load dealers"});
    expect(screen.getAllByRole('button', {name: 'Retry'})).toHaveLength(1);
  });

  test('a closed dealer stays closed', async () => {
    await openDealers(await startDealersApi());

    await pressButton('Close');

    expect(
      screen.queryByRole('heading', FIRST_DEALER_HEADING),
    ).not.toBeOnTheScreen();
  });
});
