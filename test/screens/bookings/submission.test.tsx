import {screen} from '@testing-library/react-native';
import {buildBooking} from '../../factories/bookings';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {fillScheduleAndContact, pressRadio} from '../../support/bookingForm';
import {closeApp} from '../../support/renderApp';
import {pressButton, typeText} from '../../support/sellForm';
import {createErrorResponse} from '../../support/startFakeApi';
import {fillAndSubmit, openForm} from './openForm';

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

  expect(await screen.findByText(/couldn't save this/)).toBeOnTheScreen();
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
