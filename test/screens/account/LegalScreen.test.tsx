import {screen, userEvent} from '@testing-library/react-native';
import {buildAppSettings} from '../../factories/accounts';
import {closeApp, renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

function startSettingsApi(values = {}) {
  return startFakeApi({'GET /settings': buildAppSettings(values)});
}

test('switches from the terms to the privacy text', async () => {
  await renderApp({api: await startSettingsApi(), path: 'legal/terms'});
  await screen.findByRole('heading', {name: 'Selling'});

  await userEvent.press(screen.getByRole('tab', {name: 'Privacy policy'}));

  expect(
    screen.getByRole('heading', {name: 'What we store'}),
  ).toBeOnTheScreen();
});

test('shows the grievance contact', async () => {
  const api = await startSettingsApi({grievanceContact: 'care@pahiya.test'});

  await renderApp({api, path: 'legal/privacy'});

  expect(await screen.findByText('care@pahiya.test')).toBeOnTheScreen();
});

test('shows a text that was read before when the server is unreachable', async () => {
  const api = await startSettingsApi();
  const {device} = await renderApp({api, path: 'legal/terms'});
  await screen.findByText('Selling');
  await closeApp();
  api.setReachable(false);

  await renderApp({api, device, path: 'legal/disclaimer'});

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Prices are estimates.')).toBeOnTheScreen();
});
