import {screen, waitFor} from '@testing-library/react-native';
import {models} from '../../dev/stub/fixtures/catalogue';
import {createSignedInDevice} from '../support/createSignedInDevice';
import {FakeMapProvider} from '../support/FakeMapProvider';
import {closeApp, renderApp} from '../support/renderApp';
import {setAppState} from '../support/setAppState';
import {startStubApi} from '../support/startStubApi';
import type {ScreenCase} from './screenCases';

export const OUTAGES = ['no network', 'an unreachable server'] as const;

export async function setUpScreen({path, prepare}: ScreenCase) {
  const api = await startStubApi();
  api.routes[`GET ${models[0].brochureUrl}`] = Buffer.from('%PDF-1.7');
  api.routes[`GET ${models[0].coverUrl}`] = Buffer.from('photo');
  const device = createSignedInDevice();
  device.keyValueStorage.items.set(
    'persist:compare',
    JSON.stringify({variantIds: JSON.stringify(['creta-base', 'swift-base'])}),
  );
  return {
    api,
    device,
    async openScreen() {
      await setAppState('active');
      await renderApp({api, device, path, wrapper: FakeMapProvider});
      await prepare?.();
    },
    startOutage(outage: (typeof OUTAGES)[number]) {
      api.setReachable(false);
      device.networkStatus.setConnected(outage !== 'no network');
    },
  };
}

export function findContent({content}: ScreenCase) {
  return waitFor(
    () =>
      screen.queryAllByText(content)[0] ?? screen.getAllByLabelText(content)[0],
  );
}

/** Opens the screen online, then starts the app again on it during `outage`. */
export async function reopenDuringOutage(screenCase: ScreenCase, outage) {
  const {openScreen, startOutage} = await setUpScreen(screenCase);
  await openScreen();
  await findContent(screenCase);
  await closeApp();
  startOutage(outage);
  await openScreen();
}
