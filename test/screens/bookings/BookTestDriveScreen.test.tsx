import {act, screen} from '@testing-library/react-native';
import {addDays, getIndiaDate} from '../../../src/domain/indiaCalendar';
import {buildDealer, buildDealerPage} from '../../factories/dealers';
import {pressRadio} from '../../support/bookingForm';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {pressButton} from '../../support/sellForm';
import {fillAndSubmit, openForm} from './openForm';

test('books from an empty form and names the dealer who gets the number', async () => {
  const {api} = await openForm({query: ''});
  await pressButton('Model');
  await pressButton(/Creta/);
  await pressButton('Variant');
  await pressRadio(/Petrol · Manual/);
  await pressButton('Dealer');
  await pressRadio(/^Pune/);
  await pressRadio(/^Gulmohar Motors/);

  await fillAndSubmit();

  expect(await screen.findByText('Test drive requested')).toBeOnTheScreen();
  expect(screen.getByText(/^Gulmohar Motors will confirm/)).toBeOnTheScreen();
  expect(api.getRequests('POST /bookings')[0].body).toEqual({
    id: expect.any(String),
    variantId: 'creta-e',
    dealerId: 'gulmohar',
    date: addDays(getIndiaDate(), 2),
    slot: 'morning',
    name: 'Ravi Menon',
    phone: '+919812345678',
  });
});

test('marks every missing field and sends nothing', async () => {
  const {api} = await openForm({query: ''});

  await pressButton('Request test drive');

  expect(await screen.findAllByRole('alert')).toHaveLength(7);
  expect(api.getRequests('POST /bookings')).toEqual([]);
});

test('offers the nearest city when the chosen one has no dealer', async () => {
  await openForm({
    query: 'modelId=creta',
    routes: {
      'GET /dealers': ({query}) =>
        query.city === 'pune'
          ? buildDealerPage([buildDealer()])
          : buildDealerPage([], 'pune'),
    },
  });
  await pressButton('Dealer');
  await pressRadio(/^Mumbai/);

  await pressButton('Show Pune');

  expect(await screen.findByText('Gulmohar Motors')).toBeOnTheScreen();
});

test('limits the date picker to tomorrow and the 29 days after it', async () => {
  await openForm();

  await pressButton('Date');

  expect(screen.getByTestId('date-picker').props).toMatchObject({
    minimumDate: addDays(getIndiaDate(), 1),
    maximumDate: addDays(getIndiaDate(), 30),
  });
});

test('closes the date picker when a deep link arrives', async () => {
  const {device} = await openForm();
  await pressButton('Date');

  act(() => device.appLinks.emitUrl('pahiya://emi'));

  expect(
    screen.queryByTestId('date-picker', {includeHiddenElements: true}),
  ).not.toBeOnTheScreen();
});

test('asks before discarding a changed form', async () => {
  await openForm();
  await pressRadio(/^Morning/);

  await pressButton('Back');

  expect(await screen.findByText('Discard this booking?')).toBeOnTheScreen();
});

test('closes without a question when only prefilled', async () => {
  await openForm({device: createSignedInDevice()});
  await screen.findByDisplayValue('Asha Kulkarni');

  await pressButton('Back');

  expect(screen.queryByText('Book Test Drive')).not.toBeOnTheScreen();
});
