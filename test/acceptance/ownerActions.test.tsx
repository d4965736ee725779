import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {formatListingTitle} from '../../src/domain/formatListingTitle';
import {createSignedInDevice} from '../support/createSignedInDevice';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/sellForm';
import {signInOverHttp} from '../support/signInOverHttp';
import {apiBaseUrl} from './support/apiBaseUrl';
import {createLiveListing} from './support/listingData';

/** Sees a new live listing in Used Cars, then opens its seller's My Listings. */
async function openOwnLiveListing() {
  const session = await signInOverHttp(apiBaseUrl);
  const title = formatListingTitle(await createLiveListing(session.client));
  await renderApp({
    api: {url: apiBaseUrl},
    path: 'research?segment=usedCars',
    device: createSignedInDevice(session),
  });
  await screen.findByText(title);
  fireEvent.press(screen.getByRole('tab', {name: 'Sell'}));
  fireEvent.press(await screen.findByText('My listings'));
  await screen.findByText('Live');
  return title;
}

async function returnToUsedCars() {
  await pressButton('Back');
  fireEvent.press(await screen.findByRole('tab', {name: 'Research'}));
  await screen.findByRole('tab', {name: 'Used Cars', selected: true});
}

test('check 8: a sold listing is labelled Sold and leaves Used search', async () => {
  const title = await openOwnLiveListing();

  await pressButton('Mark sold');
  await pressButton('Mark as sold');

  expect(await screen.findByText('Sold')).toBeVisible();
  await returnToUsedCars();
  await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
});

test('check 9: a deleted listing leaves My Listings and Used search', async () => {
  const title = await openOwnLiveListing();

  await pressButton('Delete');
  await pressButton('Delete listing');

  expect(await screen.findByText('No listings yet')).toBeVisible();
  await returnToUsedCars();
  await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
});
