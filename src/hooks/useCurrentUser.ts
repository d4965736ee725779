import type {SessionUser} from '../store/sessionSlice';
import {useAppSelector} from '../store/storeHooks';

/** Null for a guest. */
export function useCurrentUser(): SessionUser | null {
  return useAppSelector(state => state.session.user);
}
