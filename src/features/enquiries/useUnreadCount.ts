import {enquiriesApi} from '../../api/enquiriesApi';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useCurrentUser} from '../../hooks/useCurrentUser';

/** The number of enquiries with an unread message; 0 for a guest. */
export function useUnreadCount(): number {
  const isGuest = useCurrentUser() === null;
  const {data} = useCachedQuery(
    enquiriesApi.endpoints.getUnreadCount,
    undefined,
    {skip: isGuest},
  );
  return data?.unreadCount ?? 0;
}
