import {useEffect, useState, type ReactNode} from 'react';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';
import {createLiveUpdates} from './createLiveUpdates';
import {refetchChangedQueries} from './refetchChangedQueries';
import {LiveUpdatesContext} from './useWatchedListings';

interface LiveUpdatesProviderProps {
  children: ReactNode;
}

/** Keeps the event stream open while the app is online and in the foreground. */
export function LiveUpdatesProvider({children}: LiveUpdatesProviderProps) {
  const services = useServices();
  const dispatch = useAppDispatch();
  const userId = useCurrentUser()?.id;
  const isActive = useAppSelector(
    ({api}) => api.config.focused && api.config.online,
  );
  const [liveUpdates] = useState(() =>
    createLiveUpdates(services, event =>
      dispatch(refetchChangedQueries(event)),
    ),
  );

  // A stream belongs to the user who opened it, so `userId` replaces it.
  useEffect(
    () => (isActive ? liveUpdates.connect() : undefined),
    [liveUpdates, isActive, userId],
  );

  return (
    <LiveUpdatesContext value={liveUpdates}>{children}</LiveUpdatesContext>
  );
}
