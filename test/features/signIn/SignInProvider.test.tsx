import {act, renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {useSignInController} from '../../../src/features/signIn/SignInContext';
import {SignInProvider} from '../../../src/features/signIn/SignInProvider';
import {createAppStore} from '../../../src/store/createAppStore';
import {buildSession} from '../../factories/accounts';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {createSignedInDevice} from '../../support/createSignedInDevice';

async function renderController(device = createFakeDevice()) {
  const {store} = createAppStore(device, 'https://pahiya.test');
  const {result} = renderHook(useSignInController, {
    wrapper: ({children}) => (
      <Provider store={store}>
        <SignInProvider>{children}</SignInProvider>
      </Provider>
    ),
  });
  await waitFor(() =>
    expect(store.getState().session._persist.rehydrated).toBe(true),
  );
  return result;
}

test('resolves to true at once for a signed-in user', async () => {
  const controller = await renderController(createSignedInDevice());

  await expect(controller.current.requireSignIn()).resolves.toBe(true);
});

test('opens the sheet for a user who has not chosen a name yet', async () => {
  const controller = await renderController(
    createSignedInDevice(buildSession({displayName: ''})),
  );

  act(() => {
    controller.current.requireSignIn({submitLabel: 'Publish'});
  });

  expect(controller.current.request).toEqual({submitLabel: 'Publish'});
});

test('resolves every waiting caller to false when the sheet is closed', async () => {
  const controller = await renderController();
  const {requireSignIn, finishRequest} = controller.current;
  let results: Promise<boolean[]>;
  act(() => {
    results = Promise.all([requireSignIn(), requireSignIn()]);
  });

  act(() => finishRequest(false));

  expect(await results).toEqual([false, false]);
});
