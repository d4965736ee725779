import {screen} from '@testing-library/react-native';
import {addDays, getIndiaDate} from '../../../src/domain/indiaCalendar';
import {buildBooking} from '../../factories/bookings';
import {buildPage} from '../../factories/catalogue';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {createGuestDevice} from '../../support/bookingForm';
import {closeApp, renderApp} from '../../support/renderApp';
import {pressButton} from '../../support/sellForm';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const LOOKUP_ROUTE = 'POST /bookings/lookup';
const CANCEL_ROUTE = 'POST /bookings/booking-1/cancel';

async function openMyBookings(
  lookupResponse: unknown = buildPage([buildBooking()]),
  device = createGuestDevice(),
) {
  const api = await startFakeApi({
    'GET /health': {},
    [LOOKUP_ROUTE]: lookupResponse,
  });
  await renderApp({api, device, path: 'my-bookings'});
  return {api, device};
}

test("reads a guest's bookings with the tokens in the request body", async () => {
  const {api} = await openMyBookings();

  expect(await screen.findByText('Hyundai Creta')).toBeOnTheScreen();
  expect(api.getRequests(LOOKUP_ROUTE)).toMatchObject([
    {body: {bookingTokens: ['secret-token']}},
  ]);
});

test('shows the empty state to a guest without bookings', async () => {
  await openMyBookings(undefined, createFakeDevice());

  expect(await screen.findByText('No test drives yet')).toBeOnTheScreen();
});

test('shows an error, not an empty list, when loading fails', async () => {
  await openMyBookings(createErrorResponse(500, 'INTERNAL_ERROR'));

  expect(
    await screen.findByText("Couldn't load your bookings"),
  ).toBeOnTheScreen();
});

test("cancels with the booking's token after a confirmation", async () => {
  const {api} = await openMyBookings();
  await pressButton('Cancel');
  const cancelledBooking = buildBooking({status: 'cancelled'});
  api.routes[CANCEL_ROUTE] = cancelledBooking;
  api.routes[LOOKUP_ROUTE] = buildPage([cancelledBooking]);

  await pressButton('Cancel booking');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(api.getRequests(CANCEL_ROUTE)).toMatchObject([
    {headers: {'x-booking-token': 'secret-token'}},
  ]);
});

test('says why the server refused a cancellation', async () => {
  const {api} = await openMyBookings();
  api.routes[CANCEL_ROUTE] = createErrorResponse(409, 'CANCELLATION_CLOSED');
  await pressButton('Cancel');

  await pressButton('Cancel booking');

  expect(await screen.findByText(/too late to cancel/)).toBeOnTheScreen();
});

test('offers Call in place of Cancel on the day', async () => {
  const {device} = await openMyBookings(
    buildPage([buildBooking({date: getIndiaDate()})]),
  );

  await pressButton('Call');

  expect(device.appLinks.openedUrls).toEqual(['tel:+912000000001']);
  expect(screen.queryByRole('button', {name: 'Cancel'})).not.toBeOnTheScreen();
});

test('offers to book again once the date has passed', async () => {
  await openMyBookings(
    buildPage([buildBooking({date: addDays(getIndiaDate(), -1)})]),
  );

  expect(await screen.findByText('Date passed')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Book again'})).toBeOnTheScreen();
});

test('shows cached bookings offline, with Cancel disabled', async () => {
  const {api, device} = await openMyBookings();
  await screen.findByText('Hyundai Creta');
  await closeApp();
  api.setReachable(false);

  await renderApp({api, device, path: 'my-bookings'});

  expect(await screen.findByText('Go online to cancel.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Cancel'})).toBeDisabled();
});
