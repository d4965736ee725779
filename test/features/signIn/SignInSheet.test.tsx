import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildAppSettings, buildSession} from '../../factories/accounts';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {closeApp, renderApp} from '../../support/renderApp';
import {
  enterCode,
  signInThroughSheet,
  submitPhone,
} from '../../support/signInThroughSheet';
import {
  createErrorResponse,
  FakeResponse,
  startFakeApi,
} from '../../support/startFakeApi';

const PHONE = '98765 43210';
const session = buildSession();

async function openSheet(routes = {}, device = createFakeDevice()) {
  const api = await startFakeApi({
    'POST /auth/otp/request': {resendDelaySeconds: 30},
    'POST /auth/otp/verify': session,
    ...routes,
  });
  await renderApp({api, device, path: 'profile/delete'});
  await pressButton('Sign in');
  return api;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

function findPrivateContent() {
  return screen.findByText('This cannot be undone');
}

test('signs in with a number and a code typed as people type them', async () => {
  const api = await openSheet();

  await submitPhone('098765 43210');
  await enterCode('४८१ 516');

  expect(await findPrivateContent()).toBeOnTheScreen();
  expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen();
  expect(api.getRequests('POST /auth/otp/verify')).toMatchObject([
    {body: {phone: '+919876543210', code: '481516'}},
  ]);
});

test('keeps tokens in the keychain and nowhere else', async () => {
  const device = createFakeDevice();
  await openSheet({}, device);

  await signInThroughSheet(PHONE);
  await findPrivateContent();
  await closeApp();

  expect(device.secureStorage.secrets.get('sessionTokens')).toContain(
    session.refreshToken,
  );
  expect([...device.keyValueStorage.items.values()].join()).not.toContain(
    session.refreshToken,
  );
});

test('sends no code to an invalid number', async () => {
  const api = await openSheet();

  await submitPhone('12345');

  expect(await screen.findByText(/10-digit Indian mobile/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/otp/request')).toHaveLength(0);
});

test('says how long to wait after too many requests', async () => {
  await openSheet({
    'POST /auth/otp/request': new FakeResponse(
      429,
      {errorCode: 'RATE_LIMITED'},
      {'Retry-After': '600'},
    ),
  });

  await submitPhone(PHONE);

  expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
});

test('shows "Invalid code" and empties the cells for a wrong code', async () => {
  await openSheet({
    'POST /auth/otp/verify': createErrorResponse(422, 'OTP_INVALID'),
  });

  await signInThroughSheet(PHONE);

  expect(await screen.findByText('Invalid code')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('keeps the code for a retry when the connection fails', async () => {
  const api = await openSheet();
  await submitPhone(PHONE);
  await screen.findByLabelText('6-digit code');
  api.setReachable(false);
  await enterCode('481516');
  await screen.findByText(/Check your connection/);
  api.setReachable(true);

  await pressButton('Verify');

  expect(await findPrivateContent()).toBeOnTheScreen();
});

test('offers a resend only after the countdown', async () => {
  await openSheet();
  await submitPhone(PHONE);
  await screen.findByText(/Resend in 0:\d\d/);
  expect(screen.queryByText('Resend code')).not.toBeOnTheScreen();

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  expect(await screen.findByText('Resend code')).toBeOnTheScreen();
  clock.mockRestore();
});

test('requests another code on Resend', async () => {
  const api = await openSheet({
    'POST /auth/otp/request': {resendDelaySeconds: 0},
  });
  await submitPhone(PHONE);

  await pressButton('Resend code');

  expect(await screen.findByText('We sent you a new code')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/otp/request')).toHaveLength(2);
});

test('returns to the code that was just sent when the number is unchanged', async () => {
  const api = await openSheet();
  await submitPhone(PHONE);
  await pressButton('Change number');

  await pressButton('Send code');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/otp/request')).toHaveLength(1);
});

test('asks for a display name on the first sign-in', async () => {
  const api = await openSheet({
    'POST /auth/otp/verify': buildSession({displayName: ''}),
    'PATCH /me': session.user,
  });

  await signInThroughSheet(PHONE, ' Asha ');

  await waitFor(() =>
    expect(screen.queryByText('Your name')).not.toBeOnTheScreen(),
  );
  expect(api.getRequests('PATCH /me')).toMatchObject([
    {body: {displayName: 'Asha'}},
  ]);
});

test('shows the privacy text without losing the typed number', async () => {
  await openSheet({'GET /settings': buildAppSettings()});
  await userEvent.paste(screen.getByLabelText('Your mobile number'), PHONE);

  await pressButton('Privacy policy');

  expect(await screen.findByText('What we store')).toBeOnTheScreen();
  expect(
    screen.getByDisplayValue(PHONE, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('opens by itself when the session has expired', async () => {
  const refusal = createErrorResponse(401, 'UNAUTHENTICATED');
  const api = await startFakeApi({
    'PATCH /me': refusal,
    'POST /auth/refresh': refusal,
  });
  await renderApp({api, path: 'profile', device: createSignedInDevice()});

  await pressButton('Save');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
