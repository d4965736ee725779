import {screen} from '@testing-library/react-native';
import {buildModelDetail} from '../factories/catalogue';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/sellForm';
import {startFakeApi} from '../support/startFakeApi';

const FAILURE_TITLE = "Couldn't show this screen";

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function openBrokenModel() {
  const api = await startFakeApi({
    'GET /models/creta': buildModelDetail({variants: null}),
  });
  await renderApp({api, path: 'm/creta'});
  await screen.findByText(FAILURE_TITLE);
  return api;
}

test('Back leaves a screen that failed to render', async () => {
  await openBrokenModel();

  await pressButton('Back');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});

test('Retry loads the screen afresh, not from the cached response', async () => {
  const api = await openBrokenModel();
  api.routes['GET /models/creta'] = buildModelDetail();

  await pressButton('Retry');

  expect(await screen.findByText("Editor's verdict")).toBeOnTheScreen();
});
