import {act, screen, userEvent} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {
  createErrorResponse,
  FakeResponse,
  startFakeApi,
} from '../../support/startFakeApi';

async function writeFeedback(text: string, response = new FakeResponse(204)) {
  const api = await startFakeApi({'POST /feedback': response});
  const {device} = await renderApp({api, path: 'feedback'});
  await userEvent.paste(screen.getByLabelText('Your feedback'), text);
  return {api, device};
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', {name}));
}

test('sends the text with the app version', async () => {
  const {api} = await writeFeedback('Add scooters');

  await pressButton('Send');

  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  expect(api.getRequests('POST /feedback')).toMatchObject([
    {body: {text: 'Add scooters', appVersion: '1.0.0'}},
  ]);
});

test('asks for text instead of sending blank feedback', async () => {
  const {api} = await writeFeedback('   ');

  await pressButton('Send');

  expect(await screen.findByText('Write a few words first.')).toBeOnTheScreen();
  expect(api.getRequests('POST /feedback')).toEqual([]);
});

test('keeps the text when sending fails', async () => {
  await writeFeedback('Add scooters', createErrorResponse(429, 'RATE_LIMITED'));

  await pressButton('Send');

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Add scooters')).toBeOnTheScreen();
});

test('disables Send with an explanation while offline', async () => {
  const {device} = await writeFeedback('Add scooters');

  act(() => device.networkStatus.setConnected(false));

  expect(await screen.findByText(/^Connect to the internet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('keeps unsent text when the user declines to discard it', async () => {
  await writeFeedback('Add scooters');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Add scooters')).toBeOnTheScreen();
});

test('closes once the user agrees to discard unsent text', async () => {
  await writeFeedback('Add scooters');
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.queryByLabelText('Your feedback')).not.toBeOnTheScreen();
});
