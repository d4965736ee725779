import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildPage} from '../../factories/catalogue';
import {
  buildEnquiry,
  buildMessage,
  buildMessagePage,
} from '../../factories/enquiries';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {setWindowSize} from '../../support/setWindowSize';
import {startFakeApi} from '../../support/startFakeApi';

async function openInbox(
  enquiries = [buildEnquiry()],
  path = 'inbox',
  device = createSignedInDevice(),
) {
  const api = await startFakeApi({
    'GET /enquiries': buildPage(enquiries),
    'GET /enquiries/swift-enquiry/messages': buildMessagePage(),
  });
  await renderApp({api, path, device});
  return api;
}

test('asks a guest to sign in', async () => {
  await renderApp({api: await startFakeApi(), path: 'inbox'});

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('explains an empty inbox', async () => {
  await openInbox([]);

  expect(await screen.findByText('No enquiries yet')).toBeVisible();
});

test("shows a seller's enquiries under one heading for their listing", async () => {
  await openInbox([
    buildEnquiry({id: 'first', side: 'seller', otherPartyName: 'Vikram'}),
    buildEnquiry({id: 'second', side: 'seller', otherPartyName: 'Sneha'}),
  ]);

  expect(await screen.findAllByText(/^(Vikram|Sneha)$/)).toHaveLength(2);
  expect(screen.getAllByText('2019 Maruti Swift')).toHaveLength(1);
});

test('announces the number of unread messages', async () => {
  await openInbox([buildEnquiry({unreadCount: 2})]);

  expect(await screen.findByLabelText(/2 unread messages/)).toBeVisible();
});

test('previews a removed last message as removed', async () => {
  const lastMessage = buildMessage({isRemoved: true, message: ''});

  await openInbox([buildEnquiry({lastMessage})]);

  expect(await screen.findByText('Removed by a moderator')).toBeVisible();
});

test("requests one listing's enquiries", async () => {
  const api = await openInbox([], 'inbox?listingId=swift-listing');
  await screen.findByText('No enquiries yet');

  expect(api.getRequests('GET /enquiries')).toMatchObject([
    {query: {listingId: 'swift-listing'}},
  ]);
});

test('filters by side', async () => {
  const api = await openInbox([]);

  fireEvent.press(screen.getByRole('tab', {name: 'Selling'}));

  await waitFor(() =>
    expect(api.getRequests('GET /enquiries').at(-1)?.query).toEqual({
      side: 'seller',
    }),
  );
});

test('opens a thread from its row', async () => {
  await openInbox();

  fireEvent.press(await screen.findByRole('button', {name: /^Rohit/}));

  expect(await screen.findByPlaceholderText('Message')).toBeVisible();
});

test('shows one Offline banner on a tablet', async () => {
  setWindowSize(1280, 800);
  const device = createSignedInDevice();
  await openInbox([buildEnquiry()], 'inbox', device);
  await screen.findByPlaceholderText('Message');

  act(() => device.networkStatus.setConnected(false));

  expect(await screen.findAllByText(/^Offline · /)).toHaveLength(1);
});

test('shows the first thread beside the list on a tablet', async () => {
  setWindowSize(1280, 800);

  await openInbox();

  expect(await screen.findByPlaceholderText('Message')).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Inbox'})).toBeVisible();
});
