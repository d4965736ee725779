import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import axios from 'axios';
import {addDays, getIndiaDate} from '../../src/domain/indiaCalendar';
import {fillScheduleAndContact} from '../support/bookingForm';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/sellForm';
import {createRandomPhone} from '../../dev/automation/createRandomPhone';
import {signInThroughSheet} from '../support/signInThroughSheet';
import {apiBaseUrl} from './support/apiBaseUrl';
import {createCar} from './support/createCar';
import {getEditorClient} from './support/getEditorClient';

/** Submits the form for a number on which strangers made `openCount` bookings. */
async function submitBooking(phone: string, openCount: number) {
  const modelId = await createCar({});
  const {data: model} = await axios.get(`${apiBaseUrl}/models/${modelId}`);
  const {data: dealer} = await getEditorClient().post('/staff/dealers', {
    name: `Gulmohar Motors ${randomUUID().slice(0, 8)}`,
    brandIds: [model.brandId],
    vehicleType: 'car',
    lat: 18.51,
    lng: 73.81,
    addressText: 'Paud Road, Pune',
    city: 'pune',
    phone: '+912000000001',
    hours: '10 am – 7 pm',
    verified: true,
  });
  const choices = {variantId: model.variants[0].id, dealerId: dealer.id};
  for (let dayCount = 3; dayCount < 3 + openCount; dayCount++) {
    await axios.post(`${apiBaseUrl}/bookings`, {
      ...choices,
      id: randomUUID(),
      date: addDays(getIndiaDate(), dayCount),
      slot: 'evening',
      name: 'Asha',
      phone,
    });
  }
  await renderApp({
    api: {url: apiBaseUrl},
    path: `book-test-drive?${new URLSearchParams({modelId, ...choices})}`,
  });
  await fillScheduleAndContact(phone);
  await pressButton('Request test drive');
}

test('10. a fourth open booking on a phone number is refused with a message', async () => {
  await submitBooking(createRandomPhone(), 3);

  expect(
    await screen.findByText('This number already has 3 open test drives.'),
  ).toBeOnTheScreen();
});

test('signing in after the refusal shows the bookings on that number', async () => {
  const phone = createRandomPhone();
  await submitBooking(phone, 3);

  await pressButton('Sign in to manage them');
  await signInThroughSheet(phone, 'Ravi');

  expect(await screen.findAllByText('Requested')).toHaveLength(3);
});

test('a guest sees and cancels only their own booking', async () => {
  await submitBooking(createRandomPhone(), 2);
  await pressButton('View my bookings');

  await pressButton('Cancel');
  await pressButton('Cancel booking');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Requested')).not.toBeOnTheScreen();
});
