import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createDirectionsUrl} from '../../../src/components/createDirectionsUrl';
import {buildPage} from '../../factories/catalogue';
import {buildDealer} from '../../factories/dealers';
import {
  chooseOption,
  gulmohar,
  openDealers,
  pressButton,
  startDealersApi,
} from './openDealers';

const neem = buildDealer({id: 'neem', name: 'Neem Cars', hours: '9 am – 5 pm'});

afterEach(() => jest.restoreAllMocks());

async function openSheet() {
  const api = await startDealersApi();
  const {device} = await openDealers(api);
  await pressButton('Pin: Gulmohar Motors');
  return {api, device};
}

test('shows the brands, address, distance and hours', async () => {
  await openSheet();

  for (const text of [
    'Hyundai · Cars',
    gulmohar.addressText,
    '5.4 km away',
    gulmohar.hours,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('loads a dealer that is on the map but not in the list', async () => {
  const api = await startDealersApi({
    'GET /dealers/pins': buildPage([neem]),
    'GET /dealers/neem': neem,
  });
  await openDealers(api);
  await screen.findByLabelText('Pin: Gulmohar Motors');

  await pressButton('Pin: Neem Cars');

  expect(await screen.findByText('9 am – 5 pm')).toBeOnTheScreen();
});

test('says so when the dealer of a pin has been removed', async () => {
  await openDealers(
    await startDealersApi({'GET /dealers/pins': buildPage([neem])}),
  );
  await screen.findByLabelText('Pin: Gulmohar Motors');

  await pressButton('Pin: Neem Cars');

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

test('closes when a filter changes', async () => {
  await openSheet();

  await chooseOption('Bikes');

  expect(screen.queryByText(gulmohar.hours)).not.toBeOnTheScreen();
});

test('Call opens the dialler', async () => {
  const {device} = await openSheet();

  await pressButton('Call');

  expect(device.appLinks.openedUrls).toEqual(['tel:+912000000001']);
});

test('Call offers to copy the number on a device without a dialler', async () => {
  const {device} = await openSheet();
  device.appLinks.removeSchemeHandler('tel');

  await pressButton('Call');
  await pressButton('Copy number');

  expect(device.clipboard.copiedTexts).toEqual(['+912000000001']);
});

test.each([
  ['ios', 'maps://?daddr=18.5074,73.8077'],
  ['android', 'geo:18.5074,73.8077?q=18.5074,73.8077'],
])('the directions URL on %s is %s', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createDirectionsUrl(gulmohar)).toBe(expectedUrl);
});

test('Directions opens the maps app', async () => {
  const {device} = await openSheet();

  await pressButton('Directions');

  expect(device.appLinks.openedUrls).toEqual([createDirectionsUrl(gulmohar)]);
});

test('Enquire asks a guest to sign in', async () => {
  await openSheet();

  await pressButton('Enquire');

  expect(await screen.findByLabelText('Your mobile number')).toBeOnTheScreen();
});

test('offline, Call stays enabled and Enquire and booking are disabled', async () => {
  const {api, device} = await openSheet();

  api.setReachable(false);
  await act(async () => device.networkStatus.setConnected(false));

  expect(await screen.findByText(/Go online/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Call'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Enquire'})).toBeDisabled();
  expect(
    screen.getByRole('button', {name: 'Book a test drive'}),
  ).toBeDisabled();
});
