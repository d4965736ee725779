import {setupListeners} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {baseApi} from '../api/baseApi';
import {healthApi} from '../api/healthApi';
import {useAppDispatch, useAppSelector} from '../store/storeHooks';
import {useServices} from './useServices';

const PROBE_INTERVAL_MS = 5_000;

/** Tells RTK Query about the app state and the network, and probes an unreachable server. */
export function useConnectivityMonitor(): void {
  const dispatch = useAppDispatch();
  const {device, flushStorage} = useServices();
  const isRefreshPending = useAppSelector(
    state => state.connectivity.isRefreshPending,
  );
  const isInForeground = useAppSelector(state => state.api.config.focused);

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, actions) => {
        const appStateSubscription = AppState.addEventListener(
          'change',
          status => {
            dispatch(
              status === 'background'
                ? actions.onFocusLost()
                : actions.onFocus(),
            );
            flushStorage();
          },
        );
        const unsubscribeFromNetwork = device.networkStatus.subscribe(
          isConnected =>
            dispatch(isConnected ? actions.onOnline() : actions.onOffline()),
        );
        return () => {
          appStateSubscription.remove();
          unsubscribeFromNetwork();
        };
      }),
    [dispatch, device, flushStorage],
  );

  useEffect(() => {
    if (!isRefreshPending || !isInForeground) {
      return;
    }
    const timer = setInterval(async () => {
      const probe = healthApi.endpoints.getHealth.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      });
      const {status} = await dispatch(probe);
      if (status === 'fulfilled') {
        dispatch(baseApi.internalActions.onOnline());
      }
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isRefreshPending, isInForeground]);
}
