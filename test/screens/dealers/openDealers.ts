import {screen, userEvent} from '@testing-library/react-native';
import {buildPage} from '../../factories/catalogue';
import {buildDealer, buildDealerPage} from '../../factories/dealers';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {FakeMapProvider} from '../../support/FakeMapProvider';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

/** 5.4 km from the fake device's location in Pune. */
export const gulmohar = buildDealer();

export function startDealersApi(routes = {}) {
  return startFakeApi({
    'GET /dealers': buildDealerPage([gulmohar]),
    'GET /dealers/pins': buildPage([]),
    'GET /brands': buildPage([{id: 'hyundai', name: 'Hyundai'}]),
    ...routes,
  });
}

/** Opens the screen with the fake map. */
export function openDealers(
  api,
  {device = createFakeDevice(), query = ''} = {},
) {
  return renderApp({
    api,
    device,
    path: `dealers${query}`,
    wrapper: FakeMapProvider,
  });
}

export function createDeviceWithLocation(locationResult) {
  const device = createFakeDevice();
  device.locationProvider.setResult(locationResult);
  return device;
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export async function chooseOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', {name}));
}

export function findPin(dealerName: string) {
  return screen.findByRole('button', {name: `Pin: ${dealerName}`});
}
