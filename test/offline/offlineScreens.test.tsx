import {screen} from '@testing-library/react-native';
import {stackRoutes} from '../../src/navigation/stackRoutes';
import {tabRoutes} from '../../src/navigation/tabRoutes';
import {cachedScreens, localScreens, uncachedScreens} from './screenCases';
import {
  findContent,
  OUTAGES,
  reopenDuringOutage,
  setUpScreen,
} from './setUpScreen';

/** Galleries and forms show a notice in place of the banner. */
const BANNER_TEXT = /^Offline( · |$)|^You're offline/;

test('has a case for every route', () => {
  const testedRoutes = [
    ...cachedScreens,
    ...uncachedScreens,
    ...localScreens,
  ].map(({route}) => route);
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
});
