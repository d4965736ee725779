import {screen} from '@testing-library/react-native';
import {networkActions} from './screenCases';
import {OUTAGES, reopenDuringOutage} from './setUpScreen';

describe.each(OUTAGES)('with %s', outage => {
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
