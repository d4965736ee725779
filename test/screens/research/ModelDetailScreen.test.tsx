import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {buildModelDetail, buildVariant} from '../../factories/catalogue';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

const dieselVariant = buildVariant({
  id: 'creta-sx',
  name: 'SX',
  fuel: 'diesel',
  specs: {'Engine and gearbox': [{label: 'Torque', value: '250', unit: 'Nm'}]},
});

async function openModel(values = {}) {
  const api = await startFakeApi({
    'GET /models/creta': buildModelDetail(values),
  });
  const {device} = await renderApp({api, path: 'm/creta'});
  await screen.findByText("Editor's verdict");
  return {api, device};
}

test('shows the disclaimer', async () => {
  await openModel();

  expect(
    screen.getByText('General information only, not advice.'),
  ).toBeOnTheScreen();
});

test('selects the last tab at the end of the page', async () => {
  await openModel();

  fireEvent.scroll(screen.getByText("Editor's verdict"), {
    nativeEvent: {
      contentOffset: {y: 1040},
      layoutMeasurement: {height: 960},
      contentSize: {height: 2000},
    },
  });

  expect(screen.getByRole('tab', {name: 'Reviews'})).toBeSelected();
});

test("moves the carousel to a swatch's photo", async () => {
  await openModel();

  await userEvent.press(screen.getByRole('radio', {name: 'Atlas White'}));

  expect(screen.getByText('2/2')).toBeOnTheScreen();
});

test('shows the specifications of the pressed variant', async () => {
  await openModel({variants: [buildVariant(), dieselVariant]});

  await userEvent.press(screen.getByText('SX'));

  expect(screen.getByText('250 Nm')).toBeOnTheScreen();
});

test('filters the variants by fuel', async () => {
  await openModel({variants: [buildVariant(), dieselVariant]});

  await userEvent.press(screen.getByRole('radio', {name: 'Petrol'}));

  expect(screen.queryByText('SX')).not.toBeOnTheScreen();
});

test('gives an upcoming model its launch month, and no reviews, quote or test drive', async () => {
  await openModel({status: 'upcoming', expectedLaunch: '2027-03-15'});

  expect(screen.getByText('Expected Mar 2027')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Owner reviews|Get price quote|Book test drive/),
  ).not.toBeOnTheScreen();
});

test("shares the model's public link", async () => {
  const {device} = await openModel();

  await userEvent.press(screen.getByRole('button', {name: 'Share'}));

  expect(device.shareSheet.sharedLinks).toMatchObject([
    {url: 'https://pahiya.test/m/creta'},
  ]);
});

test('says so when the model does not exist', async () => {
  await renderApp({api: await startFakeApi(), path: 'm/unknown'});

  expect(await screen.findByText('Model not found')).toBeOnTheScreen();
});

test('says so when the share sheet fails to open', async () => {
  const {device} = await openModel();
  device.shareSheet.setFailing(true);

  await userEvent.press(screen.getByRole('button', {name: /^Share/}));

  expect(await screen.findByText(/^Couldn't share this/)).toBeOnTheScreen();
});
