import {catalogueApi} from '../../api/catalogueApi';
import {listingsApi} from '../../api/listingsApi';
import type {VehicleSnapshot} from '../../domain/vehicleSnapshot';
import {useWatchedListings} from '../../features/liveUpdates/useWatchedListings';
import {POLLING_INTERVAL_MS, type QueryState} from '../../hooks/QueryState';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useAppSelector} from '../../store/storeHooks';

export interface ShortlistEntry {
  vehicle: VehicleSnapshot;
  /** The price at the time of saving, until the server has answered. */
  currentPrice: number | null;
  availability: 'available' | 'sold' | 'unavailable' | 'discontinued';
}

interface CurrentState {
  price: number | null;
  status: string;
}

/** The saved vehicles of one kind, with what has changed since they were saved. */
export function useShortlistEntries(kind: VehicleSnapshot['kind']): {
  entries: ShortlistEntry[];
  query: QueryState<unknown>;
} {
  const vehicles = useAppSelector(state => state.shortlist.vehicles).filter(
    vehicle => vehicle.kind === kind,
  );
  const ids = vehicles.map(({id}) => id);
  const models = useCachedQuery(catalogueApi.endpoints.listModelsByIds, ids, {
    skip: kind !== 'model' || ids.length === 0,
  });
  const listings = useCachedQuery(
    listingsApi.endpoints.listListingStatuses,
    ids,
    {
      skip: kind !== 'listing' || ids.length === 0,
      pollingIntervalMs: POLLING_INTERVAL_MS,
    },
  );
  useWatchedListings(kind === 'listing' ? ids : []);

  const currentStates =
    kind === 'model'
      ? models.data?.map(({id, status, priceMin}) => ({
          id,
          status,
          price: priceMin,
        }))
      : listings.data;
  const entries = vehicles.map(vehicle =>
    currentStates
      ? toEntry(
          vehicle,
          currentStates.find(({id}) => id === vehicle.id),
        )
      : {
          vehicle,
          currentPrice: vehicle.price,
          availability: 'available' as const,
        },
  );
  return {entries, query: kind === 'model' ? models : listings};
}

/** The server omits a vehicle that is deleted or back in moderation. */
function toEntry(
  vehicle: VehicleSnapshot,
  current: CurrentState | undefined,
): ShortlistEntry {
  if (!current || current.status === 'expired') {
    return {vehicle, currentPrice: vehicle.price, availability: 'unavailable'};
  }
  const {price, status} = current;
  return {
    vehicle,
    currentPrice: price,
    availability:
      status === 'sold' || status === 'discontinued' ? status : 'available',
  };
}
