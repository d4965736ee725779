import {screen, userEvent} from '@testing-library/react-native';
import {buildPage} from '../../factories/catalogue';
import {
  buildListingDetail,
  buildListingSummary,
} from '../../factories/listings';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {closeApp, renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

const path = 'l/swift-listing';

async function renderListing(values = {}, device = createFakeDevice()) {
  const api = await startFakeApi({
    'GET /listings/swift-listing': buildListingDetail(values),
  });
  await renderApp({api, path, device});
  await screen.findByText('₹4,85,000');
  return {api, device};
}

test('shows the variant, the facts and the seller', async () => {
  await renderListing({variantName: 'VXi'});

  expect(screen.getByText('2019 Maruti Swift VXi')).toBeOnTheScreen();
  expect(screen.getByLabelText('km, 42,000')).toBeOnTheScreen();
  expect(screen.getByText('Rohit')).toBeOnTheScreen();
});

test('offers the seller no shortlisting of their own listing', async () => {
  await renderListing({isOwner: true}, createSignedInDevice());

  expect(screen.queryByLabelText(/to your shortlist/)).not.toBeOnTheScreen();
});

test('asks a guest to sign in before contacting the seller', async () => {
  await renderListing();

  await userEvent.press(screen.getByRole('button', {name: 'Contact seller'}));

  expect(await screen.findByLabelText('Your mobile number')).toBeOnTheScreen();
});

test('opens the report sheet for a signed-in buyer', async () => {
  await renderListing({}, createSignedInDevice());

  await userEvent.press(screen.getByRole('button', {name: 'Report'}));

  expect(await screen.findByText('Report this listing')).toBeOnTheScreen();
});

test('opens the gallery from a photo', async () => {
  await renderListing();

  await userEvent.press(screen.getByRole('button', {name: 'Photo 1 of 2'}));

  expect(await screen.findByLabelText('Show photo 2')).toBeOnTheScreen();
});

test('shares the public link', async () => {
  const device = createFakeDevice();
  const shareLink = jest.spyOn(device.shareSheet, 'shareLink');
  await renderListing({}, device);

  await userEvent.press(screen.getByRole('button', {name: 'Share'}));

  expect(shareLink).toHaveBeenCalledWith({
    url: 'https://pahiya.test/l/swift-listing',
    message: '2019 Maruti Swift for ₹4.85 Lakh in Pune, on Pahiya',
  });
});

test.each([
  ['sold', 'Sold'],
  ['expired', 'Listing expired'],
])('a %s listing takes no enquiry', async (status, expectedText) => {
  await renderListing({status});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Contact seller')).not.toBeOnTheScreen();
});

test('a sold listing leads to live listings of its model', async () => {
  const {api} = await renderListing({status: 'sold'});
  api.routes['GET /listings'] = ({query}) =>
    buildPage(
      query.modelId === 'swift' ? [buildListingSummary({year: 2021})] : [],
    );

  await userEvent.press(screen.getByText('See similar vehicles'));

  expect(await screen.findByText('2021 Maruti Swift')).toBeOnTheScreen();
});

test('the seller sees the rejection reason and no buyer action', async () => {
  await renderListing({
    isOwner: true,
    status: 'rejected',
    rejectionReason: 'Blurred photos',
  });

  expect(screen.getByText('Blurred photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Edit'})).toBeOnTheScreen();
  expect(screen.queryByText(/Contact seller|Report/)).not.toBeOnTheScreen();
});

test('a removed listing is not shown from the cache', async () => {
  const {api, device} = await renderListing();
  await closeApp();
  delete api.routes['GET /listings/swift-listing'];

  await renderApp({api, path, device});

  expect(
    await screen.findByText('This listing is not available'),
  ).toBeOnTheScreen();
});

test('offline, the cached listing shows with Contact seller disabled', async () => {
  const {api, device} = await renderListing();
  await closeApp();
  api.setReachable(false);

  await renderApp({api, path, device});

  expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Contact seller'})).toBeDisabled();
});
