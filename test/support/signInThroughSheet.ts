import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_OTP_CODE} from '../../dev/automation/createSession';

/** Fills in the open sign-in sheet. Pass `displayName` on a number's first sign-in. */
export async function signInThroughSheet(phone: string, displayName?: string) {
  await submitPhone(phone);
  await enterCode(TEST_OTP_CODE);
  if (displayName) {
    const nameField = await screen.findByLabelText('Your name');
    fireEvent.changeText(nameField, displayName);
    fireEvent.press(screen.getByRole('button', {name: 'Continue'}));
  }
}

export async function submitPhone(phone: string) {
  const phoneField = await screen.findByLabelText('Your mobile number');
  fireEvent.changeText(phoneField, phone);
  fireEvent.press(screen.getByRole('button', {name: 'Send code'}));
}

/** The sheet submits a code as soon as it is complete. */
export async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}
