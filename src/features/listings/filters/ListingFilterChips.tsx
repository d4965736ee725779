import {useTranslation} from 'react-i18next';
import {ChipRow} from '../../../components/ChipRow';
import {FilterChip} from '../../../components/FilterChip';
import {SortChip} from '../../../components/SortChip';
import {FUELS} from '../../../domain/fuels';
import {useFormat} from '../../../hooks/useFormat';
import {BrandModelFilterChips} from './BrandModelFilterChips';
import {CityFilterChip} from './CityFilterChip';
import {PriceFilterChip} from './PriceFilterChip';
import type {ListingFilterState} from './useListingFilters';
import {YearFilterChip} from './YearFilterChip';

const SORTS = ['newest', 'priceAsc', 'priceDesc', 'kmAsc'] as const;
const TRANSMISSIONS = ['manual', 'automatic'] as const;
const KM_LIMITS = {
  car: [10_000, 30_000, 50_000, 75_000, 100_000, 150_000],
  bike: [5_000, 10_000, 20_000, 35_000, 50_000],
};

interface ListingFilterChipsProps {
  filterState: ListingFilterState;
  /** Keeps the brand and model in view when the list opens filtered by them. */
  isModelFirst: boolean;
}

export function ListingFilterChips({
  filterState: {filters, changeFilters, changeCity},
  isModelFirst,
}: ListingFilterChipsProps) {
  const {t} = useTranslation();
  const {formatKilometres} = useFormat();
  const {vehicleType} = filters;
  const brandAndModel = (
    <BrandModelFilterChips
      vehicleType={vehicleType}
      brandId={filters.brandId}
      modelId={filters.modelId}
      onChange={changeFilters}
    />
  );

  return (
    <ChipRow>
      {isModelFirst && brandAndModel}
      <SortChip
        options={SORTS.map(value => ({
          value,
          label: t(`listings.sorts.${value}`),
        }))}
        value={filters.sort}
        onChange={sort => changeFilters({sort})}
      />
      <CityFilterChip cityId={filters.city} onChange={changeCity} />
      <PriceFilterChip
        vehicleType={vehicleType}
        value={{minimum: filters.priceMin, maximum: filters.priceMax}}
        onChange={({minimum, maximum}) =>
          changeFilters({priceMin: minimum, priceMax: maximum})
        }
      />
      {!isModelFirst && brandAndModel}
      <YearFilterChip
        value={{minimum: filters.yearMin, maximum: filters.yearMax}}
        onChange={({minimum, maximum}) =>
          changeFilters({yearMin: minimum, yearMax: maximum})
        }
      />
      <FilterChip
        label={t('listings.filters.kmDriven')}
        options={KM_LIMITS[vehicleType].map(value => ({
          value,
          label: t('listings.filters.kmUnder', {
            distance: formatKilometres(value),
          }),
        }))}
        value={filters.kmMax}
        onChange={kmMax => changeFilters({kmMax})}
      />
      <FilterChip
        label={t('research.fuel')}
        options={FUELS[vehicleType].map(value => ({
          value,
          label: t(`vehicle.fuel.${value}`),
        }))}
        value={filters.fuel}
        onChange={fuel => changeFilters({fuel})}
      />
      <FilterChip
        label={t('listings.filters.transmission')}
        options={TRANSMISSIONS.map(value => ({
          value,
          label: t(`vehicle.transmission.${value}`),
        }))}
        value={filters.transmission}
        onChange={transmission => changeFilters({transmission})}
      />
    </ChipRow>
  );
}
