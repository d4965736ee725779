import {useCallback, useMemo, useState} from 'react';
import type {Schemas} from '../../api/apiTypes';
import {dealersApi} from '../../api/dealersApi';
import type {MapPin} from '../../domain/map/clusterPins';
import {expandBoundingBox} from '../../domain/map/expandBoundingBox';
import type {BoundingBox} from '../../domain/map/projection';
import type {QueryState} from '../../hooks/QueryState';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {toMapPin} from './dealerGeometry';
import type {DealerSelection} from './useDealerList';

interface DealerPins {
  pins: MapPin[];
  query: QueryState<unknown>;
  loadArea(area: BoundingBox): void;
}

/** Returns the pins in the map's area, plus `listedDealers`, which also exist offline. */
export function useDealerPins(
  selection: DealerSelection,
  listedDealers: Schemas['Dealer'][] | undefined,
): DealerPins {
  const [box, setBox] = useState<BoundingBox>();
  const loadArea = useCallback(
    (area: BoundingBox) => setBox(current => expandBoundingBox(current, area)),
    [],
  );
  const query = useCachedQuery(
    dealersApi.endpoints.listDealerPins,
    {
      ...selection,
      bbox: box && [box.west, box.south, box.east, box.north].join(','),
    },
    {skip: !box, isPersisted: false},
  );

  // The previous area's pins stay while the next area loads, unless the filters changed.
  const [loaded, setLoaded] = useState({selection, pins: query.data});
  if (
    query.data &&
    (query.data !== loaded.pins || selection !== loaded.selection)
  ) {
    setLoaded({selection, pins: query.data});
  }
  const areaPins = loaded.selection === selection ? loaded.pins : undefined;

  const pins = useMemo(() => {
    const dealers = [...(areaPins ?? []), ...(listedDealers ?? [])];
    const dealersById = new Map(dealers.map(dealer => [dealer.id, dealer]));
    return [...dealersById.values()].map(toMapPin);
  }, [areaPins, listedDealers]);

  return {pins, query, loadArea};
}
