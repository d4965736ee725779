import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildSession} from '../../factories/accounts';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

const session = buildSession();

async function renderAccountSection() {
  const api = await startFakeApi({'GET /me': session.user});
  const device = createSignedInDevice(session);
  await renderApp({api, device, path: 'more'});
  await screen.findByText(session.user.displayName);
  return {api, device};
}

async function confirmSignOut() {
  await userEvent.press(screen.getByRole('button', {name: 'Sign out'}));
  await userEvent.press(
    screen.getAllByRole('button', {name: 'Sign out'}).at(-1),
  );
  await screen.findByText('Welcome to Pahiya');
}

test('ends the session on the server', async () => {
  const {api} = await renderAccountSection();

  await confirmSignOut();

  await waitFor(() =>
    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      {body: {refreshToken: session.refreshToken}},
    ]),
  );
});

test('removes every secret and the number from the device, even offline', async () => {
  const {api, device} = await renderAccountSection();
  device.secureStorage.secrets.set('bookingTokens', '{}');
  api.setReachable(false);

  await confirmSignOut();

  expect(device.secureStorage.secrets.size).toBe(0);
  await waitFor(() =>
    expect([...device.keyValueStorage.items.values()].join()).not.toContain(
      session.user.phone,
    ),
  );
});
