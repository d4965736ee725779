import {screen} from '@testing-library/react-native';
import {createSignedInDevice} from '../support/createSignedInDevice';
import {renderApp} from '../support/renderApp';
import {createErrorResponse, startFakeApi} from '../support/startFakeApi';

test.each(['nonsense/path', 'm/', 'l'])(
  'the incomplete link %p opens Home',
  async path => {
    await renderApp({api: await startFakeApi(), path});

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  },
);

test.each([
  ['emi?price=abc', 'Monthly EMI'],
  ['legal/unknown', 'Disclaimer'],
])('the malformed link %p opens its screen', async (path, expectedText) => {
  await renderApp({api: await startFakeApi(), path});

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('a repeated parameter prefills the feedback form as text', async () => {
  const path = 'feedback?text=one&text=two';

  await renderApp({api: await startFakeApi(), path});

  expect(screen.getByDisplayValue('one,two')).toBeOnTheScreen();
});

test('a link to an enquiry without an id offers no futile retry', async () => {
  const api = await startFakeApi({
    'GET /enquiries/lookup': createErrorResponse(422, 'VALIDATION_FAILED'),
  });

  await renderApp({api, path: 'enquiry', device: createSignedInDevice()});

  expect(
    await screen.findByText("This chat isn't available"),
  ).toBeOnTheScreen();
});

test('a link to the review form offers a guest to sign in', async () => {
  await renderApp({api: await startFakeApi(), path: 'm/creta/write-review'});

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});
