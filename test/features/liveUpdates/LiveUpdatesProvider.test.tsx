import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildPage} from '../../factories/catalogue';
import {
  buildEnquiry,
  buildMessage,
  buildMessagePage,
} from '../../factories/enquiries';
import {createFakeEventStream} from '../../fakes/createFakeEventStream';
import {ENQUIRY_PATH, openThread} from '../../screens/enquiries/openThread';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {setAppState} from '../../support/setAppState';
import {startFakeApi} from '../../support/startFakeApi';

function createDevice() {
  const eventStream = createFakeEventStream({isNetworkEnabled: false});
  return {...createSignedInDevice(), eventStream};
}

function emitEnquiryEvent({eventStream}) {
  const event = {type: 'enquiry', id: 'swift-enquiry'};
  return act(async () => eventStream.emitMessage(JSON.stringify(event)));
}

test('shows a message that an event announces', async () => {
  const page = buildMessagePage();
  const {device} = await openThread(page, createDevice());
  page.items.unshift(buildMessage({sequence: 2, message: 'Or Sunday?'}));

  await emitEnquiryEvent(device);

  expect(await screen.findByText('Or Sunday?')).toBeVisible();
});

test('refetches again for an event that arrives during a request', async () => {
  const {api, device} = await openThread(buildMessagePage(), createDevice());
  const route = `GET ${ENQUIRY_PATH}/messages`;
  let sendStaleResponse;
  api.routes[route] = () =>
    new Promise(resolve => {
      sendStaleResponse = () => resolve(buildMessagePage());
    });
  await emitEnquiryEvent(device);
  await waitFor(() => expect(sendStaleResponse).toBeDefined());
  api.routes[route] = buildMessagePage({
    items: [buildMessage({sequence: 2, message: 'Or Sunday?'})],
  });

  await emitEnquiryEvent(device);
  sendStaleResponse();

  expect(await screen.findByText('Or Sunday?')).toBeVisible();
});

test('does not refetch a list that has two pages loaded', async () => {
  const api = await startFakeApi({
    'GET /enquiries': ({query}) =>
      query.cursor
        ? buildPage([buildEnquiry({id: 'older', otherPartyName: 'Sneha'})])
        : buildPage([buildEnquiry()], 'next'),
    [`GET ${ENQUIRY_PATH}/messages`]: buildMessagePage(),
  });
  const device = createDevice();
  await renderApp({api, path: 'inbox', device});
  await screen.findByText('Sneha');
  fireEvent.press(screen.getByText('Rohit'));
  await screen.findByPlaceholderText('Message');

  await emitEnquiryEvent(device);

  await waitFor(() =>
    expect(api.getRequests(`GET ${ENQUIRY_PATH}/messages`)).toHaveLength(2),
  );
  expect(api.getRequests('GET /enquiries')).toHaveLength(2);
});

test('closes the stream in the background and reopens it in the foreground', async () => {
  const {device} = await openThread(buildMessagePage(), createDevice());
  const {openStreams} = device.eventStream;

  await setAppState('background');
  expect(openStreams.size).toBe(0);

  await setAppState('active');
  await waitFor(() => expect(openStreams.size).toBe(1));
});
