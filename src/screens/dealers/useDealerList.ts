import {useMemo} from 'react';
import type {Schemas} from '../../api/apiTypes';
import {dealersApi, type DealerFilters} from '../../api/dealersApi';
import type {ListState} from '../../hooks/QueryState';
import {useCachedList} from '../../hooks/useCachedList';
import {measureKilometres} from './dealerGeometry';
import type {SearchArea} from './useSearchArea';

export interface DealerSelection {
  vehicleType: Schemas['VehicleType'];
  brandId?: string;
}

export interface DealerList extends ListState<Schemas['Dealer']> {
  /** Changes with the area and the filters. */
  key: string;
  /** Set when the chosen city has no matching dealer but another city has. */
  nearestCityId?: string;
}

/** Two decimal places are about 1 km: the exact location never leaves the phone. */
const SENT_DECIMAL_PLACES = 2;

/** Lists the dealers of the search area, nearest first if the location is known. */
export function useDealerList(
  {city, userLocation}: SearchArea,
  selection: DealerSelection,
): DealerList {
  const filters: DealerFilters = {
    ...selection,
    city: city?.id,
    near:
      userLocation &&
      [userLocation.latitude, userLocation.longitude]
        .map(degrees => degrees.toFixed(SENT_DECIMAL_PLACES))
        .join(','),
  };
  const options = {skip: !city && !userLocation};
  const {listDealers} = dealersApi.endpoints;
  const list = useCachedList(listDealers, filters, options);
  const {currentData} = listDealers.useInfiniteQueryState(filters, options);

  const sortedDealers = useMemo(
    () =>
      list.data && userLocation
        ? [...list.data].sort(
            (first, second) =>
              measureKilometres(userLocation, first) -
              measureKilometres(userLocation, second),
          )
        : list.data,
    [list.data, userLocation],
  );

  return {
    ...list,
    data: sortedDealers,
    key: JSON.stringify(filters),
    nearestCityId: currentData?.pages[0]?.nearestCity ?? undefined,
  };
}
