import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {
  cancelAsGuest,
  createGuestBooking,
  prepareBooking,
} from '../factories/bookings.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

describe.each([
  {timeZone: 'UTC', localHour: 19},
  {timeZone: 'America/Los_Angeles', localHour: 11},
])('at 00:30 on 10 March in India, in $timeZone', ({timeZone, localHour}) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
    server.clock.setTime('2027-03-10T00:30:00+05:30');
  });

  afterEach(() => {
    vi.unstubAllEnvs();
  });

  test('the process is still on 9 March', () => {
    const now = server.clock.now();

    expect([now.getDate(), now.getHours()]).toEqual([9, localHour]);
  });

  test.each([
    ['2027-03-10', 422],
    ['2027-03-11', 201],
    ['2027-04-09', 201],
    ['2027-04-10', 422],
  ])('a booking for %s answers %i', async (date, expectedStatus) => {
    const {body} = await prepareBooking(server, {date});

    const response = await server.guest.post('/bookings').send(body);

    expect(response.status).toBe(expectedStatus);
  });

  test('a booking can be cancelled at 23:59 on the day before', async () => {
    const booking = await createGuestBooking(server, {date: '2027-03-11'});
    server.clock.setTime('2027-03-10T23:59:59+05:30');

    const response = await cancelAsGuest(server, booking);

    expect(response.body).toMatchObject({
      status: 'cancelled',
      date: '2027-03-11',
    });
  });

  test('a booking cannot be cancelled at 00:30 on its day', async () => {
    const booking = await createGuestBooking(server, {date: '2027-03-11'});
    server.clock.setTime('2027-03-11T00:30:00+05:30');

    const response = await cancelAsGuest(server, booking).expect(409);

    expect(response.body.errorCode).toBe('CANCELLATION_CLOSED');
  });
});
