import type {RootState} from '../store/createRootReducer';
import {useAppSelector} from '../store/storeHooks';

type PersistedSliceName = Exclude<
  keyof RootState,
  'api' | 'connectivity' | 'storageStatus'
>;

/** Restoring replaces a slice's state, so offer no edit of it until this is true. */
export function useIsRestored(sliceName: PersistedSliceName): boolean {
  return useAppSelector(state => state[sliceName]._persist.rehydrated);
}
