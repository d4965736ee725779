import {act, screen} from '@testing-library/react-native';
import {buildDealer, buildDealerPage} from '../../factories/dealers';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {closeApp} from '../../support/renderApp';
import {
  chooseOption,
  createDeviceWithLocation,
  findPin,
  gulmohar,
  openDealers,
  pressButton,
  startDealersApi,
} from './openDealers';

const LONDON = {latitude: 51.5, longitude: -0.12};
const PUNE = {latitude: 18.5204, longitude: 73.8567};

test('sends the location rounded to about a kilometre', async () => {
  const api = await startDealersApi();

  await openDealers(api);

  await findPin('Gulmohar Motors');
  expect(api.getRequests('GET /dealers')).toMatchObject([
    {query: {near: '18.52,73.86', vehicleType: 'car'}},
  ]);
});

test('sorts the list by exact distance', async () => {
  const neem = buildDealer({id: 'neem', name: 'Neem Cars', lng: 73.85});
  const api = await startDealersApi({
    'GET /dealers': buildDealerPage([gulmohar, neem]),
  });
  await openDealers(api);

  await pressButton('Show list');

  const distances = await screen.findAllByText(/ km$/);
  expect(distances.map(text => text.props.children)).toEqual([
    '1.6 km',
    '5.4 km',
  ]);
});

test.each([
  [{status: 'denied'}, /Location is off/],
  [{status: 'unavailable'}, /couldn't find your location/],
  [{status: 'located', coordinates: LONDON}, /outside India/],
])('the location result %j opens the city picker', async (result, reason) => {
  const device = createDeviceWithLocation(result);

  await openDealers(await startDealersApi(), {device});

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /^Pune/})).toBeOnTheScreen();
});

describe('with a remembered city', () => {
  async function reopenInJaipur(locationResult) {
    const api = await startDealersApi();
    const device = createDeviceWithLocation(locationResult);
    await openDealers(api, {device});
    await chooseOption(/^Jaipur/);
    await closeApp();
    await openDealers(api, {device});
  }

  test('a denial opens the picker with that city first', async () => {
    await reopenInJaipur({status: 'denied'});

    await screen.findByText(/Location is off/);
    const [firstCity] = screen.getAllByRole('radio', {name: /Jaipur|Mumbai/});
    expect(firstCity).toBeChecked();
  });

  test('closing the picker leaves the dealers of that city', async () => {
    await reopenInJaipur({status: 'denied'});

    await pressButton('Close');

    expect(await findPin('Gulmohar Motors')).toBeOnTheScreen();
  });

  test('a failed fix shows that city without asking', async () => {
    await reopenInJaipur({status: 'unavailable'});

    expect(await findPin('Gulmohar Motors')).toBeOnTheScreen();
    expect(screen.queryByText(/find your location/)).not.toBeOnTheScreen();
  });
});

test('the list asks for a city when the picker was dismissed', async () => {
  const device = createDeviceWithLocation({status: 'denied'});
  await openDealers(await startDealersApi(), {device});
  await pressButton('Close');

  await pressButton('Show list');

  expect(screen.getByText('Where are you looking?')).toBeOnTheScreen();
});

test('a slow fix does not override a city chosen in the meantime', async () => {
  const device = createFakeDevice();
  let resolveLocation;
  device.locationProvider.requestLocation = () =>
    new Promise(resolve => (resolveLocation = resolve));
  await openDealers(await startDealersApi(), {device});
  await pressButton('Choose city');
  await chooseOption(/^Jaipur/);

  await act(async () =>
    resolveLocation({status: 'located', coordinates: PUNE}),
  );

  await findPin('Gulmohar Motors');
  expect(
    screen.getByRole('button', {name: 'Jaipur, change city'}),
  ).toBeOnTheScreen();
});

test('Use my location leaves the chosen city', async () => {
  const device = createDeviceWithLocation({status: 'denied'});
  await openDealers(await startDealersApi(), {device});
  await chooseOption(/^Jaipur/);
  device.locationProvider.setResult({status: 'located', coordinates: PUNE});

  await pressButton('Use my location');

  expect(await screen.findByText('Near you')).toBeOnTheScreen();
});
