import {screen, userEvent} from '@testing-library/react-native';
import {buildSession} from '../../factories/accounts';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const session = buildSession({city: 'pune'});

async function openProfileWithName(name: string, saveRoute?: unknown) {
  const api = await startFakeApi({
    'PATCH /me': saveRoute ?? (({body}) => ({...session.user, ...body})),
  });
  await renderApp({
    api,
    path: 'profile',
    device: createSignedInDevice(session),
  });
  await userEvent.paste(screen.getByLabelText('Your name'), name);
  return api;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', {name}));
}

test('saves the name and the removal of the city, then closes', async () => {
  const api = await openProfileWithName('Asha K');
  await pressButton('Remove city');

  await pressButton('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
  expect(api.getRequests('PATCH /me')).toMatchObject([
    {body: {displayName: 'Asha K', city: null}},
  ]);
});

test('refuses a blank name', async () => {
  const api = await openProfileWithName('  ');

  await pressButton('Save');

  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
  expect(api.getRequests('PATCH /me')).toHaveLength(0);
});

test('keeps the typed name when saving fails', async () => {
  await openProfileWithName(
    'Asha K',
    createErrorResponse(500, 'INTERNAL_ERROR'),
  );

  await pressButton('Save');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Asha K');
});

test('leaves with unsaved changes only after a confirmation', async () => {
  await openProfileWithName('Asha K');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
});
