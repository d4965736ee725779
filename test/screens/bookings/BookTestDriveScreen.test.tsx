import {screen} from '@testing-library/react-native';
import {addDays, getIndiaDate} from '../../../src/domain/indiaCalendar';
import {buildBooking} from '../../factories/bookings';
import {
  buildModelDetail,
  buildModelSummary,
  buildPage,
} from '../../factories/catalogue';
import {buildDealer, buildDealerPage} from '../../factories/dealers';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {
  createGuestDevice,
  fillScheduleAndContact,
  pressRadio,
} from '../../support/bookingForm';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {closeApp, renderApp} from '../../support/renderApp';
import {pressButton, typeText} from '../../support/sellForm';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const ALL_CHOICES = 'modelId=creta&variantId=creta-e&dealerId=gulmohar';

async function openForm({
  query = ALL_CHOICES,
  routes = {},
  device = createFakeDevice(),
} = {}) {
  const api = await startFakeApi({
    'GET /health': {},
    'GET /models': buildPage([buildModelSummary()]),
    'GET /models/creta': buildModelDetail(),
    'GET /dealers': buildDealerPage([buildDealer()]),
    'GET /dealers/gulmohar': buildDealer(),
    'POST /bookings': {...buildBooking(), bookingToken: 'secret-token'},
    'POST /bookings/lookup': buildPage([buildBooking()]),
    ...routes,
  });
  await renderApp({api, device, path: `book-test-drive?${query}`});
  return {api, device};
}

async function fillAndSubmit() {
  await fillScheduleAndContact();
  await pressButton('Request test drive');
}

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

  expect(await screen.findByText(/doesn’t sell Hyundai/)).toBeOnTheScreen();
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

test("stores a guest's token in the keychain and nowhere else", async () => {
  const {device} = await openForm();
  await fillAndSubmit();
  await pressButton('View my bookings');
  await screen.findByText('Requested');

  await closeApp();

  const storedState = [...device.keyValueStorage.items.values()].join();
  expect(storedState).toContain('booking-1');
  expect(storedState).not.toContain('secret-token');
  expect(device.secureStorage.secrets.get('bookingTokens')).toContain(
    'secret-token',
  );
});

test('confirms with a warning if the keychain refuses the token', async () => {
  const device = createFakeDevice();
  device.secureStorage.setSecret = () => Promise.reject(new Error('Locked'));
  await openForm({device});

  await fillAndSubmit();

  expect(await screen.findByText(/couldn’t save this/)).toBeOnTheScreen();
});

test('shows a rejection by the server beside its field', async () => {
  await openForm({
    routes: {
      'POST /bookings': createErrorResponse(422, 'VALIDATION_FAILED', {
        date: {errorCode: 'INVALID', message: 'Out of range'},
      }),
    },
  });

  await fillAndSubmit();

  expect(await screen.findByText(/from tomorrow to 30 days/)).toBeOnTheScreen();
});

test('removes the refusal once the form is edited', async () => {
  await openForm({
    routes: {
      'POST /bookings': createErrorResponse(409, 'BOOKING_LIMIT_REACHED'),
    },
  });
  await fillAndSubmit();
  await screen.findByText(/already has 3 open/);

  await typeText('Mobile number', '98123 45679');

  expect(screen.queryByText(/already has 3 open/)).not.toBeOnTheScreen();
});

describe('after the server stored a booking but its response failed', () => {
  async function submitWithLostResponse() {
    const storedRequests = new Map<string, string>();
    await openForm({
      routes: {
        'POST /bookings': ({body}) => {
          if (!storedRequests.has(body.id)) {
            storedRequests.set(body.id, JSON.stringify(body));
            return createErrorResponse(500, 'INTERNAL_ERROR');
          }
          return storedRequests.get(body.id) === JSON.stringify(body)
            ? buildBooking(body)
            : createErrorResponse(409, 'ID_CONFLICT');
        },
      },
    });
    await fillAndSubmit();
    await screen.findByText(/went wrong on our side/);
    return storedRequests;
  }

  test('a retry makes one booking', async () => {
    const storedRequests = await submitWithLostResponse();

    await pressButton('Request test drive');

    expect(await screen.findByText('Test drive requested')).toBeOnTheScreen();
    expect(storedRequests.size).toBe(1);
  });

  test('a retry with changed details shows the stored booking', async () => {
    await submitWithLostResponse();
    await pressRadio(/^Evening/);

    await pressButton('Request test drive');

    expect(await screen.findByText('Morning, 10 – 12')).toBeOnTheScreen();
    expect(await screen.findByText(/already gone through/)).toBeOnTheScreen();
  });
});

test('keeps the details and explains when the connection drops', async () => {
  const {api} = await openForm();
  await screen.findByText('Gulmohar Motors');
  api.setReachable(false);

  await fillScheduleAndContact();
  await pressButton('Request test drive');

  expect(await screen.findByText(/^Go online to book/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('98123 45678')).toBeOnTheScreen();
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
