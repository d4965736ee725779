import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createSignedInDevice} from '../support/createSignedInDevice';
import {renderApp} from '../support/renderApp';
import {signInOverHttp} from '../support/signInOverHttp';
import {apiBaseUrl} from './support/apiBaseUrl';
import {createLiveListing} from './support/listingData';

test('a buyer contacts a seller and is warned about a request for an advance', async () => {
  const seller = await signInOverHttp(apiBaseUrl);
  const listing = await createLiveListing(seller.client);
  const device = createSignedInDevice(await signInOverHttp(apiBaseUrl));
  await renderApp({api: {url: apiBaseUrl}, path: `l/${listing.id}`, device});
  fireEvent.press(await screen.findByRole('button', {name: 'Contact seller'}));
  fireEvent.press(await screen.findByText('Is it still available?'));
  await screen.findByLabelText('Chat options');
  const {data: inbox} = await act(() => seller.client.get('/enquiries'));

  await act(() =>
    seller.client.post(`/enquiries/${inbox.items[0].id}/messages`, {
      messageId: randomUUID(),
      message: 'Yes. Scan this QR and pay ₹5,000 advance to hold it.',
    }),
  );

  expect(
    await screen.findByText("Don't pay before you see the vehicle"),
  ).toBeVisible();
});
