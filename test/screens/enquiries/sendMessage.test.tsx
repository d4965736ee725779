import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildEnquiry,
  buildMessage,
  buildMessagePage,
} from '../../factories/enquiries';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {closeApp, renderApp} from '../../support/renderApp';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';
import {ENQUIRY_PATH, openThread} from './openThread';

const SEND_ROUTE = `POST ${ENQUIRY_PATH}/messages`;
const serverError = createErrorResponse(500, 'INTERNAL_ERROR');

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Message'), text);
}

async function sendMessage(text: string) {
  typeMessage(text);
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  await waitUntilSettled();
}

function waitUntilSettled() {
  return waitFor(() =>
    expect(screen.queryByText('Sending…')).not.toBeOnTheScreen(),
  );
}

async function openThreadWithFailedMessage() {
  const thread = await openThread();
  thread.api.routes[SEND_ROUTE] = serverError;
  await sendMessage('Is 11 am fine?');
  return thread;
}

test('shows a sent message once and empties the composer', async () => {
  await openThread();

  await sendMessage(' Is 11 am fine? ');

  expect(screen.getAllByText('Is 11 am fine?')).toHaveLength(1);
  expect(screen.getByPlaceholderText('Message')).toHaveDisplayValue('');
});

test('disables Send for blank text', async () => {
  await openThread();

  typeMessage('  ');

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('sends a suggested question and stops suggesting it', async () => {
  await openThread();

  fireEvent.press(screen.getByRole('button', {name: 'Is the price final?'}));
  await waitUntilSettled();

  expect(screen.getByLabelText(/^You: Is the price final\?/)).toBeVisible();
  expect(screen.queryByLabelText('Is the price final?')).not.toBeOnTheScreen();
});

test('retries a failed message under the same id', async () => {
  const {api, storeMessage} = await openThreadWithFailedMessage();
  api.routes[SEND_ROUTE] = ({body}) => storeMessage(body);

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  await waitUntilSettled();

  const [first, retry] = api.getRequests(SEND_ROUTE);
  expect(retry.body).toEqual(first.body);
  expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
});

test('shows one delivered message after a lost response', async () => {
  const {api, storeMessage} = await openThread();
  api.routes[SEND_ROUTE] = ({body}) => {
    storeMessage(body);
    return serverError;
  };

  await sendMessage('Is 11 am fine?');

  await waitFor(() =>
    expect(screen.queryByText('Not sent')).not.toBeOnTheScreen(),
  );
  expect(screen.getAllByText('Is 11 am fine?')).toHaveLength(1);
});

test('deletes a failed message on request', async () => {
  await openThreadWithFailedMessage();

  fireEvent.press(screen.getByRole('button', {name: 'Delete'}));

  await waitFor(() =>
    expect(screen.queryByText('Is 11 am fine?')).not.toBeOnTheScreen(),
  );
});

test('keeps a failed message and the draft across a restart', async () => {
  const {device} = await openThreadWithFailedMessage();
  typeMessage('Or Sunday');
  await closeApp();

  await openThread(buildMessagePage(), device);

  expect(screen.getByText('Not sent')).toBeVisible();
  expect(screen.getByPlaceholderText('Message')).toHaveDisplayValue(
    'Or Sunday',
  );
});

test('disables Send with an explanation while offline', async () => {
  const {device} = await openThread();
  typeMessage('Is 11 am fine?');

  act(() => device.networkStatus.setConnected(false));

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  expect(screen.getByText(/Connect to the internet to send/)).toBeVisible();
});

test('starts an enquiry with the first message', async () => {
  const enquiry = buildEnquiry();
  const api = await startFakeApi({
    'GET /enquiries/lookup': {enquiryId: null, subject: enquiry},
    'POST /enquiries': ({body: {messageId, message}}) => {
      api.routes[`GET ${ENQUIRY_PATH}/messages`] = buildMessagePage({
        items: [buildMessage({id: messageId, senderSide: 'buyer', message})],
      });
      return enquiry;
    },
  });
  const device = createSignedInDevice();
  await renderApp({api, path: 'enquiry?listingId=swift-listing', device});
  await screen.findByText('Ask the seller');

  await sendMessage('Hello');

  expect(api.getRequests('POST /enquiries')).toMatchObject([
    {body: {listingId: 'swift-listing', message: 'Hello'}},
  ]);
  expect(await screen.findByLabelText('Chat options')).toBeVisible();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});
