import {enquiriesApi} from '../../api/enquiriesApi';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useAppSelector} from '../../store/storeHooks';

/** The number of enquiries with an unread message; 0 for a guest. */
export function useUnreadCount(): number {
  const isGuest = useAppSelector(state => state.session.user === null);
  const {data} = useCachedQuery(
    enquiriesApi.endpoints.getUnreadCount,
    undefined,
    {skip: isGuest},
  );
  return data?.unreadCount ?? 0;
}
