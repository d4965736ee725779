import {screen, userEvent} from '@testing-library/react-native';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {closeApp, renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

test("follows the device's language at first", async () => {
  const device = createFakeDevice();
  device.deviceInfo.languageCodes = ['mr', 'hi', 'en'];

  await renderApp({api: await startFakeApi(), path: 'more', device});

  expect(await screen.findByText('आपकी गतिविधि')).toBeOnTheScreen();
});

test('keeps the chosen language across a restart', async () => {
  const api = await startFakeApi();
  const {device} = await renderApp({api, path: 'more'});
  await userEvent.press(
    screen.getByRole('button', {name: 'Language, English'}),
  );
  await userEvent.press(screen.getByText('हिन्दी'));
  await closeApp();

  await renderApp({api, path: 'more', device});

  expect(await screen.findByText('आपकी गतिविधि')).toBeOnTheScreen();
});
