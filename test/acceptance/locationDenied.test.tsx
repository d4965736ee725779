import {randomUUID} from 'node:crypto';
import {screen, userEvent} from '@testing-library/react-native';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {renderApp} from '../support/renderApp';
import {apiBaseUrl} from './support/apiBaseUrl';
import {getEditorClient} from './support/getEditorClient';

/** The names are random, because all checks share one database. */
async function createJaipurDealer() {
  const editorClient = getEditorClient();
  const suffix = randomUUID().slice(0, 8);
  const {data: brand} = await editorClient.post('/staff/brands', {
    name: `Premier ${suffix}`,
    vehicleType: 'car',
  });
  const {data: dealer} = await editorClient.post('/staff/dealers', {
    name: `Amber Motors ${suffix}`,
    brandIds: [brand.id],
    vehicleType: 'car',
    lat: 26.89,
    lng: 75.8,
    addressText: 'Tonk Road, Jaipur',
    city: 'jaipur',
    phone: '+911410000001',
    hours: '10 am – 7 pm',
    verified: true,
  });
  return dealer;
}

test('6. with location denied, choosing a city shows dealer pins with no distances', async () => {
  const dealer = await createJaipurDealer();
  const device = createFakeDevice();
  device.locationProvider.setResult({status: 'denied'});
  await renderApp({api: {url: apiBaseUrl}, path: 'dealers', device});

  await userEvent.press(await screen.findByRole('radio', {name: /^Jaipur/}));
  await userEvent.press(await screen.findByRole('button', {name: dealer.name}));
  await userEvent.press(screen.getByRole('button', {name: 'Show list'}));

  expect(await screen.findByText('10 am – 7 pm')).toBeOnTheScreen();
  expect(await screen.findAllByText('Tonk Road, Jaipur')).toHaveLength(2);
  expect(screen.queryByText(/\d km/)).not.toBeOnTheScreen();
});
