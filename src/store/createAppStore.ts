import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import type {AppServices} from '../api/AppServices';
import {baseApi} from '../api/baseApi';
import {createHttpClient} from '../api/createHttpClient';
import {createTokenStore} from '../api/createTokenStore';
import type {DeviceServices} from '../device/DeviceServices';
import {createRootReducer, type RootState} from './createRootReducer';
import {createSellDraftMiddleware} from './createSellDraftMiddleware';
import {isSessionEnded, sessionExpired, signedIn} from './sessionSlice';
import {storageWriteFailed} from './storageStatusSlice';

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(
  device: DeviceServices,
  apiBaseUrl: string,
): {store: AppStore; services: AppServices} {
  const tokenStore = createTokenStore(device.secureStorage);
  const services: AppServices = {
    device,
    apiBaseUrl,
    tokenStore,
    httpClient: createHttpClient({
      baseUrl: apiBaseUrl,
      tokenStore,
      getInstallationId: () => store.getState().preferences.installationId,
      onSessionExpired: () => {
        if (store.getState().session.user) {
          store.dispatch(sessionExpired());
        }
      },
    }),
    flushStorage: () => persistor.flush(),
  };

  const store: AppStore = configureStore({
    reducer: createRootReducer(device.keyValueStorage, () =>
      store.dispatch(storageWriteFailed()),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk the whole response cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(
        createSessionMiddleware(),
        createSellDraftMiddleware(services),
        baseApi.middleware,
      ),
  });
  const persistor = persistStore(store);

  return {store, services};
}

/** Keeps one user's responses from being shown to the next. */
function createSessionMiddleware(): Middleware {
  const {middleware, startListening} = createListenerMiddleware();
  startListening({
    actionCreator: signedIn,
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.util.invalidateTags(['Viewer']));
    },
  });
  startListening({
    matcher: isSessionEnded,
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.util.resetApiState());
    },
  });
  return middleware;
}
