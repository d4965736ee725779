import type {QueryState} from '../hooks/QueryState';
import {useIsOffline} from '../hooks/useIsOffline';
import {OfflineBanner} from './OfflineBanner';

interface QueryOfflineBannerProps {
  query: QueryState<unknown>;
}

/** Goes under a screen's header. It shows while the data on screen cannot be refreshed. */
export function QueryOfflineBanner({query}: QueryOfflineBannerProps) {
  const isOffline = useIsOffline();
  const isStale = query.data !== undefined && query.error !== undefined;
  return isOffline || isStale ? (
    <OfflineBanner fetchedAt={query.fetchedAt} />
  ) : null;
}
