import {screen, userEvent} from '@testing-library/react-native';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {
  createErrorResponse,
  FakeResponse,
  startFakeApi,
} from '../../support/startFakeApi';

async function openConfirmation(response = new FakeResponse(204)) {
  const api = await startFakeApi({'DELETE /me': response});
  const device = createSignedInDevice();
  await renderApp({api, device, path: 'profile/delete'});
  await userEvent.press(
    screen.getByRole('button', {name: 'Delete my account'}),
  );
  return {api, device};
}

test('deletes the account and forgets its tokens', async () => {
  const {device} = await openConfirmation();

  await userEvent.press(screen.getByRole('button', {name: 'Delete'}));

  expect(await screen.findByText(/has been deleted/)).toBeOnTheScreen();
  expect(device.secureStorage.secrets.has('sessionTokens')).toBe(false);
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const {api} = await openConfirmation();

  await userEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(api.getRequests('DELETE /me')).toHaveLength(0);
});

test('stays signed in when the deletion fails', async () => {
  const {device} = await openConfirmation(
    createErrorResponse(503, 'SERVICE_UNAVAILABLE'),
  );

  await userEvent.press(screen.getByRole('button', {name: 'Delete'}));

  expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
  expect(device.secureStorage.secrets.has('sessionTokens')).toBe(true);
});
