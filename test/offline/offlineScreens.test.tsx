import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {models} from '../../dev/stub/fixtures/catalogue';
import {stackRoutes} from '../../src/navigation/stackRoutes';
import {tabRoutes} from '../../src/navigation/tabRoutes';
import {createSignedInDevice} from '../support/createSignedInDevice';
import {FakeMapProvider} from '../support/FakeMapProvider';
import {closeApp, renderApp} from '../support/renderApp';
import {setAppState} from '../support/setAppState';
import {startStubApi} from '../support/startStubApi';
import {
  cachedScreens,
  localScreens,
  networkActions,
  uncachedScreens,
  type ScreenCase,
} from './screenCases';

/** Galleries and forms show a notice in place of the banner. */
const BANNER_TEXT = /^Offline( · |$)|^You're offline/;
const OUTAGES = ['no network', 'an unreachable server'] as const;
const serverScreens = [...cachedScreens, ...uncachedScreens];

async function setUpScreen({path, prepare}: ScreenCase) {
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

function findContent({content}: ScreenCase) {
  return waitFor(
    () =>
      screen.queryAllByText(content)[0] ?? screen.getAllByLabelText(content)[0],
  );
}

async function findRetryButton() {
  return (await screen.findAllByRole('button', {name: 'Retry'}))[0];
}

/** Opens the screen online, then starts the app again on it during `outage`. */
async function reopenDuringOutage(screenCase: ScreenCase, outage) {
  const {openScreen, startOutage} = await setUpScreen(screenCase);
  await openScreen();
  await findContent(screenCase);
  await closeApp();
  startOutage(outage);
  await openScreen();
}

test('has a case for every route', () => {
  const testedRoutes = [...serverScreens, ...localScreens].map(
    ({route}) => route,
  );
  const routeNames = [...tabRoutes, ...stackRoutes].map(({name}) => name);

  expect(new Set(testedRoutes)).toEqual(new Set(routeNames));
});

describe.each(OUTAGES)('with %s', outage => {
  test.each(cachedScreens)(
    '$route shows its cached data under the banner',
    async screenCase => {
      await reopenDuringOutage(screenCase, outage);

      expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
      expect(await findContent(screenCase)).toBeOnTheScreen();
    },
  );

  test.each(localScreens)(
    '$route opens with nothing cached',
    async screenCase => {
      const {openScreen, startOutage} = await setUpScreen(screenCase);
      startOutage(outage);

      await openScreen();

      expect(await findContent(screenCase)).toBeOnTheScreen();
    },
  );

  test.each(networkActions)(
    '$route disables $action and explains why',
    async actionCase => {
      await reopenDuringOutage(actionCase, outage);

      expect(await screen.findByText(actionCase.explanation)).toBeOnTheScreen();
      expect(
        screen.getAllByRole('button', {name: actionCase.action})[0],
      ).toBeDisabled();
    },
  );
});

test.each(serverScreens)(
  '$route loads on Retry once the server is back',
  async screenCase => {
    const {api, openScreen, startOutage} = await setUpScreen(screenCase);
    startOutage('an unreachable server');
    await openScreen();
    const retryButton = await findRetryButton();
    api.setReachable(true);

    fireEvent.press(retryButton);

    expect(await findContent(screenCase)).toBeOnTheScreen();
  },
);

test.each(serverScreens)(
  '$route loads by itself once the network is back',
  async screenCase => {
    const {api, device, openScreen, startOutage} =
      await setUpScreen(screenCase);
    startOutage('no network');
    await openScreen();
    await findRetryButton();
    api.setReachable(true);

    act(() => device.networkStatus.setConnected(true));

    expect(await findContent(screenCase)).toBeOnTheScreen();
  },
);

test('loads by itself once the server answers a probe', async () => {
  const [homeCase] = cachedScreens;
  const {api, openScreen, startOutage} = await setUpScreen(homeCase);
  startOutage('an unreachable server');
  await openScreen();
  await findRetryButton();

  api.setReachable(true);

  expect(await findContent(homeCase)).toBeOnTheScreen();
});
