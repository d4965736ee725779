import {act, screen, userEvent} from '@testing-library/react-native';
import {buildArticleDetail} from '../factories/articles';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {createSignedInDevice} from '../support/createSignedInDevice';
import {renderApp} from '../support/renderApp';
import {startFakeApi} from '../support/startFakeApi';

async function openScreen(path: string, device = createFakeDevice()) {
  const api = await startFakeApi({'GET /articles/fog': buildArticleDetail()});
  await renderApp({api, path, device});
  return async function followLink() {
    act(() => device.appLinks.emitUrl('pahiya://a/fog'));
    await screen.findByTestId('web-view');
  };
}

test('a link closes an open sheet', async () => {
  const followLink = await openScreen('more');
  await userEvent.press(screen.getByRole('button', {name: 'Sign in'}));
  const field = await screen.findByLabelText('Your mobile number');

  await followLink();

  expect(field).not.toBeOnTheScreen();
});

test('a link cancels an open dialog', async () => {
  const followLink = await openScreen('more', createSignedInDevice());
  await userEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
  const title = screen.getByText('Sign out?');

  await followLink();

  expect(title).not.toBeOnTheScreen();
});

test('a link closes an open dropdown', async () => {
  const followLink = await openScreen('sell');
  await userEvent.press(await screen.findByLabelText('Transmission'));
  const option = screen.getByText('Manual');

  await followLink();

  expect(option).not.toBeOnTheScreen();
});
