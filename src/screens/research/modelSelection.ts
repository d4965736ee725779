import type {Schemas} from '../../api/apiTypes';
import type {ModelFilters} from '../../api/catalogueApi';
import {BODY_TYPES} from '../../domain/bodyTypes';
import {PRICE_BANDS} from '../../domain/priceBands';
import type {TabParamList} from '../../navigation/routeTypes';

/** What the user has chosen in the filter chips. */
export interface ModelSelection {
  sort: NonNullable<ModelFilters['sort']>;
  brandIds: string[];
  bodyTypes: Schemas['BodyType'][];
  fuels: Schemas['Fuel'][];
  priceBandId?: string;
  status?: Schemas['ModelStatus'];
}

/** `preset` can come from a link, so an unknown value is ignored. */
export function createSelection(
  vehicleType: Schemas['VehicleType'],
  preset?: TabParamList['Research'],
): ModelSelection {
  const isUpcoming = preset?.status === 'upcoming';
  return {
    sort: isUpcoming ? 'launchDate' : 'popular',
    brandIds: [],
    bodyTypes: BODY_TYPES[vehicleType].filter(
      bodyType => bodyType === preset?.bodyType,
    ),
    fuels: [],
    priceBandId: PRICE_BANDS[vehicleType].find(
      band => band.id === preset?.priceBandId,
    )?.id,
    status: isUpcoming ? 'upcoming' : undefined,
  };
}

export function hasFilters(selection: ModelSelection): boolean {
  const {brandIds, bodyTypes, fuels, priceBandId, status} = selection;
  return [...brandIds, ...bodyTypes, ...fuels, priceBandId, status].some(
    Boolean,
  );
}

export function toModelFilters(
  vehicleType: Schemas['VehicleType'],
  selection: ModelSelection,
): ModelFilters {
  const priceBand = PRICE_BANDS[vehicleType].find(
    band => band.id === selection.priceBandId,
  );
  return {
    vehicleType,
    sort: selection.sort,
    brandId: selection.brandIds,
    bodyType: selection.bodyTypes,
    fuel: selection.fuels,
    priceMin: priceBand?.priceMin,
    priceMax: priceBand?.priceMax,
    status: selection.status && [selection.status],
  };
}
