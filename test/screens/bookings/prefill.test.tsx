import {screen} from '@testing-library/react-native';
import {buildDealer} from '../../factories/dealers';
import {createGuestDevice} from '../../support/bookingForm';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {pressButton} from '../../support/sellForm';
import {openForm} from './openForm';

test("offers only the dealer's brands when opened from a dealer", async () => {
  const {api} = await openForm({query: 'dealerId=gulmohar'});
  await screen.findByText('Gulmohar Motors');

  await pressButton('Model');

  await screen.findByRole('button', {name: /Creta/});
  expect(api.getRequests('GET /models').at(-1).query).toEqual({
    brandId: 'hyundai',
    status: 'launched',
  });
});

test("says when the prefilled dealer does not sell the model's brand", async () => {
  await openForm({
    routes: {'GET /dealers/gulmohar': buildDealer({brandIds: ['tata']})},
  });

  expect(await screen.findByText(/doesn't sell Hyundai/)).toBeOnTheScreen();
});

test("prefills a signed-in user's name and number", async () => {
  await openForm({device: createSignedInDevice()});

  expect(await screen.findByDisplayValue('Asha Kulkarni')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('9876543210')).toBeOnTheScreen();
});

test("prefills a guest's name and number from their latest booking", async () => {
  await openForm({device: createGuestDevice()});

  expect(await screen.findByDisplayValue('Ravi Menon')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('9812345678')).toBeOnTheScreen();
});
