import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {renderPhotosStep} from './renderSell';

afterEach(() => jest.restoreAllMocks());

test('the Android back button returns from step 2 to step 1', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderPhotosStep();
  const [, latestListener] = addEventListener.mock.lastCall!;

  await act(async () =>
    latestListener({type: 'hardwareBackPress', timeStamp: 0}),
  );

  expect(await screen.findByText(/^Step 1 of 2/)).toBeOnTheScreen();
});
