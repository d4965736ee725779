import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {catalogueApi} from '../../api/catalogueApi';
import {ChipRow} from '../../components/ChipRow';
import {FilterChip} from '../../components/FilterChip';
import {MultiFilterChip} from '../../components/MultiFilterChip';
import {QueryContent} from '../../components/QueryContent';
import {Skeleton} from '../../components/Skeleton';
import {SortChip} from '../../components/SortChip';
import {BODY_TYPES} from '../../domain/bodyTypes';
import {FUELS} from '../../domain/fuels';
import {PRICE_BANDS} from '../../domain/priceBands';
import {usePriceBandLabel} from '../../features/models/usePriceBandLabel';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import type {ModelSelection} from './modelSelection';

const SORTS = [
  'popular',
  'priceAsc',
  'priceDesc',
  'rating',
  'launchDate',
] as const;
const STATUSES = ['launched', 'upcoming', 'discontinued'] as const;

interface ModelFilterChipsProps {
  vehicleType: Schemas['VehicleType'];
  selection: ModelSelection;
  onChange: (change: Partial<ModelSelection>) => void;
}

export function ModelFilterChips({
  vehicleType,
  selection,
  onChange,
}: ModelFilterChipsProps) {
  const {t} = useTranslation();
  const getPriceBandLabel = usePriceBandLabel();
  const [hasOpenedBrands, setHasOpenedBrands] = useState(false);
  const brands = useCachedQuery(
    catalogueApi.endpoints.listBrands,
    vehicleType,
    {skip: !hasOpenedBrands},
  );

  return (
    <ChipRow>
      <SortChip
        options={SORTS.map(value => ({
          value,
          label: t(`research.sorts.${value}`),
        }))}
        value={selection.sort}
        onChange={sort => onChange({sort})}
      />
      <FilterChip
        label={t('research.budget')}
        options={PRICE_BANDS[vehicleType].map(band => ({
          value: band.id,
          label: getPriceBandLabel(band),
        }))}
        value={selection.priceBandId}
        onChange={priceBandId => onChange({priceBandId})}
      />
      <MultiFilterChip
        label={t('research.bodyType')}
        options={BODY_TYPES[vehicleType].map(value => ({
          value,
          label: t(`vehicle.bodyType.${value}`),
        }))}
        values={selection.bodyTypes}
        onChange={bodyTypes => onChange({bodyTypes})}
      />
      <MultiFilterChip
        label={t('research.brand')}
        options={
          brands.data?.map(({id, name}) => ({value: id, label: name})) ?? []
        }
        values={selection.brandIds}
        onChange={brandIds => onChange({brandIds})}
        onOpen={() => setHasOpenedBrands(true)}
        placeholder={
          <QueryContent
            query={brands}
            skeleton={<Skeleton height={130} />}
            errorTitle={t('research.brandsErrorTitle')}>
            {() => null}
          </QueryContent>
        }
      />
      <MultiFilterChip
        label={t('research.fuel')}
        options={FUELS[vehicleType].map(value => ({
          value,
          label: t(`vehicle.fuel.${value}`),
        }))}
        values={selection.fuels}
        onChange={fuels => onChange({fuels})}
      />
      <FilterChip
        label={t('research.status')}
        options={STATUSES.map(value => ({
          value,
          label: t(`model.status.${value}`),
        }))}
        value={selection.status}
        onChange={status => onChange({status})}
      />
    </ChipRow>
  );
}
