import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  buildEnquiry,
  buildMessage,
  buildMessagePage,
} from '../../factories/enquiries';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {
  createErrorResponse,
  FakeResponse,
  startFakeApi,
} from '../../support/startFakeApi';
import {ENQUIRY_PATH, openThread} from './openThread';

const MESSAGES_ROUTE = `GET ${ENQUIRY_PATH}/messages`;
const DAY_MS = 24 * 60 * 60 * 1000;

function buildFraudPage() {
  return buildMessagePage({
    items: [buildMessage({id: 'scam', fraudSignal: 'advancePayment'})],
  });
}

async function openListingEnquiry(lookupResponse: unknown) {
  const api = await startFakeApi({
    'GET /enquiries/lookup': lookupResponse,
    [MESSAGES_ROUTE]: buildMessagePage(),
  });
  const device = createSignedInDevice();
  await renderApp({api, path: 'enquiry?listingId=swift-listing', device});
}

async function sendFraudReport() {
  fireEvent.press(screen.getByRole('button', {name: 'Report'}));
  fireEvent.press(await screen.findByRole('radio', {name: 'Fraud or a scam'}));
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Advance');
  fireEvent.press(screen.getByRole('button', {name: 'Send report'}));
}

test('needs one request for its first paint', async () => {
  const {api} = await openThread();

  expect(
    api.requests.filter(({route}) => route.includes(ENQUIRY_PATH)),
  ).toHaveLength(1);
  expect(screen.getByText('₹4,85,000')).toBeVisible();
});

test("opens the user's existing enquiry on a listing", async () => {
  await openListingEnquiry({
    enquiryId: 'swift-enquiry',
    subject: buildEnquiry(),
  });

  expect(await screen.findByText('Come and see it on Saturday.')).toBeVisible();
});

test('shows the messages of the lookup without a second response', async () => {
  const api = await startFakeApi({
    'GET /enquiries/lookup': {
      enquiryId: 'swift-enquiry',
      subject: buildEnquiry(),
      messagePage: buildMessagePage(),
    },
    [MESSAGES_ROUTE]: () => new Promise(() => {}),
  });
  const device = createSignedInDevice();

  await renderApp({api, path: 'enquiry?listingId=swift-listing', device});

  expect(await screen.findByText('Come and see it on Saturday.')).toBeVisible();
});

test('explains why a sold listing takes no enquiry', async () => {
  await openListingEnquiry(createErrorResponse(409, 'LISTING_UNAVAILABLE'));

  expect(await screen.findByText(/no longer for sale/)).toBeVisible();
});

test('labels each day once', async () => {
  const createdAt = new Date(Date.now() - DAY_MS).toISOString();

  await openThread(
    buildMessagePage({
      items: [
        buildMessage({sequence: 3}),
        buildMessage({sequence: 2, createdAt}),
        buildMessage({sequence: 1, createdAt}),
      ],
    }),
  );

  expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test('marks the newest loaded message as read', async () => {
  const {api} = await openThread(
    buildMessagePage({
      enquiry: buildEnquiry({unreadCount: 1}),
      items: [buildMessage({sequence: 7})],
    }),
  );

  await waitFor(() =>
    expect(api.getRequests(`POST ${ENQUIRY_PATH}/mark-read`)).toMatchObject([
      {body: {sequence: 7}},
    ]),
  );
});

test('adds earlier messages on request', async () => {
  const {api} = await openThread(
    buildMessagePage({items: [buildMessage({sequence: 2})], nextCursor: '2'}),
  );
  api.routes[MESSAGES_ROUTE] = buildMessagePage({
    items: [buildMessage({message: 'Hello'})],
  });

  fireEvent.press(screen.getByRole('button', {name: 'Show earlier messages'}));

  expect(await screen.findByText('Hello')).toBeVisible();
  expect(screen.getByText('Come and see it on Saturday.')).toBeVisible();
});

test('offers no call without a number', async () => {
  await openThread();

  expect(screen.queryByRole('button', {name: 'Call'})).not.toBeOnTheScreen();
});

test('dials a seller who allows calls', async () => {
  const {device} = await openThread(
    buildMessagePage({sellerPhone: '+919000000001'}),
  );

  fireEvent.press(screen.getByRole('button', {name: 'Call'}));

  await waitFor(() =>
    expect(device.appLinks.openedUrls).toEqual(['tel:+919000000001']),
  );
});

test('warns under a message that has a fraud signal', async () => {
  await openThread(buildFraudPage());

  expect(screen.getByText(/Don't pay before you see/)).toBeVisible();
});

test('shows no warning under an ordinary message', async () => {
  await openThread();

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('says that a moderator removed a message', async () => {
  const items = [buildMessage({isRemoved: true, message: ''})];

  await openThread(buildMessagePage({items}));

  expect(screen.getByText('Removed by a moderator')).toBeVisible();
});

test('offers no report of a removed message', async () => {
  const items = [buildMessage({isRemoved: true, message: ''})];
  await openThread(buildMessagePage({items}));

  fireEvent.press(screen.getByRole('button', {name: 'Chat options'}));

  await screen.findByRole('button', {name: 'Block'});
  expect(screen.queryByText('Report their last message')).not.toBeOnTheScreen();
});

test('reports a message from its warning', async () => {
  const {api} = await openThread(buildFraudPage());
  api.routes['POST /reports'] = {};

  await sendFraudReport();

  await screen.findByText(/Our team will check this/);
  expect(api.getRequests('POST /reports')[0].body).toEqual({
    targetType: 'message',
    targetId: 'scam',
    reason: 'fraud',
    comment: 'Advance',
  });
});

test('keeps the details of a report that fails', async () => {
  const {api} = await openThread(buildFraudPage());
  api.routes['POST /reports'] = createErrorResponse(500, 'INTERNAL_ERROR');

  await sendFraudReport();

  expect(await screen.findByText(/went wrong on our side/)).toBeVisible();
  expect(screen.getByDisplayValue('Advance')).toBeVisible();
});

test('announces the failure of a report', async () => {
  const {api} = await openThread(buildFraudPage());
  api.routes['POST /reports'] = createErrorResponse(500, 'INTERNAL_ERROR');

  await sendFraudReport();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('went wrong on our side'),
    ),
  );
});

test('replaces the composer after a confirmed block', async () => {
  const page = buildMessagePage();
  const {api} = await openThread(page);
  api.routes[`POST ${ENQUIRY_PATH}/block`] = () => {
    page.enquiry.isBlockedByCaller = true;
    return new FakeResponse(204);
  };

  fireEvent.press(screen.getByRole('button', {name: 'Chat options'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Block'}));
  await screen.findByText('Block Rohit?');
  fireEvent.press(screen.getByRole('button', {name: 'Block'}));

  expect(await screen.findByText('You have blocked Rohit.')).toBeVisible();
  expect(screen.queryByPlaceholderText('Message')).not.toBeOnTheScreen();
});

test('restores the composer after an unblock', async () => {
  const enquiry = buildEnquiry({isBlockedByCaller: true});
  const {api} = await openThread(buildMessagePage({enquiry}));
  api.routes[`POST ${ENQUIRY_PATH}/unblock`] = () => {
    enquiry.isBlockedByCaller = false;
    return new FakeResponse(204);
  };

  fireEvent.press(screen.getByRole('button', {name: 'Unblock'}));

  expect(await screen.findByPlaceholderText('Message')).toBeVisible();
});
