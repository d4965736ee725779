import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays, getIndiaDate} from '../../../src/domain/indiaCalendar';
import {buildPage} from '../../factories/catalogue';
import {buildOwnListing} from '../../factories/listingForm';
import {buildListingDetail} from '../../factories/listings';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {pressButton} from '../../support/sellForm';
import {setWindowSize} from '../../support/setWindowSize';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const ACTION_PATTERN = /^(Edit|Edit and resubmit|Mark sold|Renew|Delete)$/;

async function renderMyListings(values = {}, routes = {}) {
  const api = await startFakeApi({
    'GET /me/listings': buildPage([buildOwnListing(values)]),
    ...routes,
  });
  const device = createSignedInDevice();
  await renderApp({api, device, path: 'my-listings'});
  await screen.findByRole('button', {name: 'Delete'});
  return {api, device};
}

test('asks a guest to sign in', async () => {
  const api = await startFakeApi();

  await renderApp({api, path: 'my-listings'});

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
  expect(api.getRequests('GET /me/listings')).toHaveLength(0);
});

test('shows the views, enquiries and days left of a live listing', async () => {
  await renderMyListings({expiresAt: addDays(getIndiaDate(), 52)});

  expect(screen.getByText(/1,214 views/)).toBeVisible();
  expect(screen.getByText('3 enquiries')).toBeVisible();
  expect(screen.getByText(/52 days left/)).toBeVisible();
});

test('shows why a listing was rejected', async () => {
  await renderMyListings({status: 'rejected', rejectionReason: 'Too dark'});

  expect(screen.getByText('Too dark')).toBeVisible();
});

test.each([
  ['live', ['Edit', 'Mark sold', 'Delete']],
  ['pending', ['Edit', 'Mark sold', 'Delete']],
  ['rejected', ['Edit and resubmit', 'Delete']],
  ['expired', ['Renew', 'Edit', 'Mark sold', 'Delete']],
  ['sold', ['Delete']],
])('a %s listing offers %j', async (status, expectedLabels) => {
  await renderMyListings({status});

  const labels = screen.getAllByText(ACTION_PATTERN);
  expect(labels.map(label => label.children[0])).toEqual(expectedLabels);
});

test("opens the Inbox for one listing's enquiries", async () => {
  const {api} = await renderMyListings({}, {'GET /enquiries': buildPage([])});

  fireEvent.press(screen.getByText('3 enquiries'));

  await waitFor(() =>
    expect(api.getRequests('GET /enquiries')[0].query.listingId).toBe(
      'swift-listing',
    ),
  );
});

test('shows the transfer checklist before marking a listing sold', async () => {
  await renderMyListings();

  await pressButton('Mark sold');

  expect(await screen.findByText(/Forms 29 and 30/)).toBeVisible();
});

test('shows a renewed listing as live', async () => {
  const {api} = await renderMyListings({status: 'expired'});
  api.routes['POST /listings/swift-listing/renew'] = () => {
    api.routes['GET /me/listings'] = buildPage([buildOwnListing()]);
    return buildListingDetail();
  };

  await pressButton('Renew');

  expect(await screen.findByText('Live')).toBeVisible();
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const {api} = await renderMyListings();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(screen.queryByText('Delete this listing?')).toBeNull();
  expect(api.getRequests('DELETE /listings/swift-listing')).toHaveLength(0);
});

test('reports a failed deletion and keeps the listing', async () => {
  const failure = createErrorResponse(500, 'INTERNAL_ERROR');
  await renderMyListings({}, {'DELETE /listings/swift-listing': failure});

  await pressButton('Delete');
  await pressButton('Delete listing');

  expect(await screen.findByText(/Something went wrong/)).toBeTruthy();
  expect(screen.getByText('2019 Maruti Swift')).toBeVisible();
});

test('disables the actions offline and says why', async () => {
  const {device} = await renderMyListings();

  act(() => device.networkStatus.setConnected(false));

  expect(screen.getByRole('button', {name: 'Mark sold'})).toBeDisabled();
  expect(screen.getByText(/to manage your listings/)).toBeVisible();
});

test('shows the first listing beside the list on a tablet', async () => {
  setWindowSize(1280, 800);

  await renderMyListings(
    {},
    {'GET /listings/swift-listing': buildListingDetail({isOwner: true})},
  );

  expect(await screen.findByText('Serviced on schedule.')).toBeVisible();
});

test('a 7-inch tablet offers the actions of the open listing only', async () => {
  setWindowSize(600, 960);
  const rejectedListing = buildOwnListing({id: 'other', status: 'rejected'});

  await renderMyListings(
    {},
    {
      'GET /me/listings': buildPage([buildOwnListing(), rejectedListing]),
      'GET /listings/swift-listing': buildListingDetail({isOwner: true}),
    },
  );

  expect(screen.getByRole('button', {name: 'Mark sold'})).toBeVisible();
  expect(screen.queryByText('Edit and resubmit')).not.toBeOnTheScreen();
});
