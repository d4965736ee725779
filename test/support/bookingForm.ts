import {fireEvent, screen} from '@testing-library/react-native';
import {addDays, getIndiaDate} from '../../src/domain/indiaCalendar';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {pressButton, typeText} from './sellForm';

export async function pressRadio(name: RegExp) {
  fireEvent.press(await screen.findByRole('radio', {name}));
}

/** Chooses the morning of the day after tomorrow, and types a guest's details. */
export async function fillScheduleAndContact(phone = '98123 45678') {
  await pressButton('Date');
  fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    addDays(getIndiaDate(), 2),
  );
  await pressRadio(/^Morning/);
  await typeText('Name', ' Ravi Menon ');
  await typeText('Mobile number', phone);
}

/** A device on which a guest made `booking-1`. */
export function createGuestDevice(device = createFakeDevice()) {
  device.secureStorage.secrets.set(
    'bookingTokens',
    JSON.stringify([{bookingId: 'booking-1', token: 'secret-token'}]),
  );
  return device;
}
