import {bookingsApi} from '../../../api/bookingsApi';
import {useCachedList} from '../../../hooks/useCachedList';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

interface KnownContact {
  name?: string | null;
  phone?: string | null;
}

/** The user's name and number, or for a guest those of their latest booking. */
export function useKnownContact(): KnownContact {
  const user = useCurrentUser();
  const {data: guestBookings = []} = useCachedList(
    bookingsApi.endpoints.listBookings,
    undefined,
    {skip: user !== null},
  );
  if (user) {
    return {name: user.displayName, phone: user.phone};
  }
  const [latestBooking] = [...guestBookings].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return latestBooking ?? {};
}
