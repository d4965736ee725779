import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildPage} from '../../factories/catalogue';
import {buildOwnListing} from '../../factories/listingForm';
import {buildListingDetail} from '../../factories/listings';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {addPhotos, pressButton, typeText} from '../../support/sellForm';
import {listStoredPhotos, renderPhotosStep, startSellApi} from './renderSell';

const UPDATE_ROUTE = 'PATCH /listings/swift-listing';

function createRoutes(values = {}) {
  const listing = buildListingDetail({isOwner: true, ...values});
  return {
    'GET /me/listings': buildPage([buildOwnListing()]),
    'GET /listings/swift-listing': listing,
    [UPDATE_ROUTE]: {...listing, status: 'pending'},
  };
}

async function openEditForm(values = {}) {
  const api = await startSellApi(createRoutes(values));
  await renderApp({api, path: 'my-listings', device: createSignedInDevice()});
  await pressButton('Edit');
  return api;
}

async function saveForm() {
  await pressButton('Next');
  await pressButton('Save changes');
}

test('warns before it returns a live listing to moderation', async () => {
  const api = await openEditForm();
  await typeText('Price', '4,60,000');

  await saveForm();

  expect(await screen.findByText('Send for review again?')).toBeVisible();
  expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(0);
});

test('warns if the listing went live while the form was offline', async () => {
  const api = await startSellApi(createRoutes({status: 'pending'}));
  const device = createSignedInDevice();
  await renderApp({api, device, path: 'my-listings/swift-listing/edit'});
  await typeText('Price', '4,60,000');
  act(() => device.networkStatus.setConnected(false));
  Object.assign(api.routes, createRoutes({status: 'live'}));
  act(() => device.networkStatus.setConnected(true));
  await waitFor(() =>
    expect(api.getRequests('GET /listings/swift-listing')).toHaveLength(2),
  );

  await saveForm();

  expect(await screen.findByText('Send for review again?')).toBeVisible();
});

test('saves a confirmed change and returns to My Listings', async () => {
  const api = await openEditForm();
  await typeText('Price', '4,60,000');
  await saveForm();

  await pressButton('Send for review');

  expect(await screen.findByRole('button', {name: 'Mark sold'})).toBeVisible();
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
    price: 460_000,
    photoUrls: ['/media/listings/front.jpg', '/media/listings/rear.jpg'],
  });
});

test('sends nothing when nothing has changed', async () => {
  const api = await openEditForm();
  await typeText('Price', '485000');

  await saveForm();

  expect(await screen.findByText('No changes to save')).toBeTruthy();
  expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(0);
});

test('asks before leaving with unsaved changes', async () => {
  await openEditForm();
  await typeText('Price', '4,60,000');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('4,60,000')).toBeVisible();
});

test.each([
  ['a sold listing', {status: 'sold'}],
  ["another seller's listing", {isOwner: false}],
])('offers no form for %s', async (_title, values) => {
  await openEditForm(values);

  expect(await screen.findByText("This listing can't be edited")).toBeVisible();
});

test('a discarded edit deletes its own photos and leaves the draft intact', async () => {
  const {device} = await renderPhotosStep({routes: createRoutes()});
  await addPhotos();
  const draftFiles = listStoredPhotos(device);
  fireEvent.press(screen.getByText('My listings'));
  await pressButton('Edit');
  await pressButton('Next');
  await addPhotos(3);

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(listStoredPhotos(device)).toEqual(draftFiles));
  await pressButton('Back');
  expect(await screen.findByText('2019 Hyundai Creta')).toBeVisible();
});
