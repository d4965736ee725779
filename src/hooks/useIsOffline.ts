import {useAppSelector} from '../store/storeHooks';

/** True while the device has no network or the server does not answer. */
export function useIsOffline(): boolean {
  return useAppSelector(state => state.connectivity.isOffline);
}
