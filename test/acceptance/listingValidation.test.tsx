import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {fillDetails, pressButton} from '../support/sellForm';
import {apiBaseUrl} from './support/apiBaseUrl';

test('check 7: the year 2050 blocks Next', async () => {
  await renderApp({api: {url: apiBaseUrl}, path: 'sell'});
  await fillDetails({year: '2050'});

  await pressButton('Next');

  expect(await screen.findByText('Year must be 1980–current')).toBeVisible();
  expect(screen.getByText('Step 1 of 2 · Details')).toBeVisible();
});
