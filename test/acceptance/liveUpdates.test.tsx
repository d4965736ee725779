import {act, screen, waitFor} from '@testing-library/react-native';
import {startApiServer} from '../../dev/runner/startApiServer';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {renderApp} from '../support/renderApp';
import {signInOverHttp} from '../support/signInOverHttp';
import {apiBaseUrl} from './support/apiBaseUrl';
import {createLiveListing} from './support/listingData';

let secondServer: Awaited<ReturnType<typeof startApiServer>>;

beforeAll(async () => {
  secondServer = await startApiServer({
    isScratch: true,
    isEmpty: true,
    databaseName: process.env.DATABASE_NAME,
  });
}, 120_000);

afterAll(() => secondServer.stop());

test('a listing sold through one server process changes in an app connected to another', async () => {
  const seller = await signInOverHttp(apiBaseUrl);
  const listing = await createLiveListing(seller.client);
  const device = createFakeDevice();
  await renderApp({api: secondServer, path: `l/${listing.id}`, device});
  await screen.findByRole('button', {name: 'Contact seller'});
  // The stream that names the listing replaces the first one once it is open.
  await waitFor(() =>
    expect([...device.eventStream.openStreams].map(({url}) => url)).toEqual([
      expect.stringContaining(listing.id),
    ]),
  );

  await act(() => seller.client.post(`/listings/${listing.id}/mark-sold`));

  // The wait is shorter than the polling interval, so only an event can satisfy it.
  expect(
    await screen.findByText('This vehicle has found a buyer.'),
  ).toBeVisible();
});
