import {act, fireEvent, screen} from '@testing-library/react-native';
import {cachedScreens, uncachedScreens} from './screenCases';
import {findContent, setUpScreen} from './setUpScreen';

const serverScreens = [...cachedScreens, ...uncachedScreens];

async function findRetryButton() {
  return (await screen.findAllByRole('button', {name: 'Retry'}))[0];
}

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
