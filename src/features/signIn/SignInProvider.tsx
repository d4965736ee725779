import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {selectHasProfile, sessionExpiryShown} from '../../store/sessionSlice';
import {useAppSelector, useAppStore} from '../../store/storeHooks';
import {
  SignInContext,
  type SignInOptions,
  type SignInRequest,
} from './SignInContext';

/** Goes above BottomSheetModalProvider, so that other sheets can ask for a sign-in. */
export function SignInProvider({children}: PropsWithChildren) {
  const store = useAppStore();
  const isSessionExpired = useAppSelector(state => state.session.isExpired);
  const [request, setRequest] = useState<SignInRequest | null>(null);
  const resolversRef = useRef<Array<(isSignedIn: boolean) => void>>([]);

  const requireSignIn = useCallback(
    async (options: SignInOptions = {}) => {
      if (selectHasProfile(store.getState())) {
        return true;
      }
      setRequest(current => ({...current, ...options}));
      return new Promise<boolean>(resolve =>
        resolversRef.current.push(resolve),
      );
    },
    [store],
  );

  const finishRequest = useCallback((isSignedIn: boolean) => {
    setRequest(null);
    resolversRef.current.splice(0).forEach(resolve => resolve(isSignedIn));
  }, []);

  useEffect(() => {
    if (isSessionExpired) {
      setRequest(current => ({...current, isSessionExpired}));
      store.dispatch(sessionExpiryShown());
    }
  }, [isSessionExpired, store]);

  const controller = useMemo(
    () => ({request, requireSignIn, finishRequest}),
    [request, requireSignIn, finishRequest],
  );
  return <SignInContext value={controller}>{children}</SignInContext>;
}
