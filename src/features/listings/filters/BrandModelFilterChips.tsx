import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/apiTypes';
import {catalogueApi} from '../../../api/catalogueApi';
import type {ListingFilters} from '../../../api/listingsApi';
import {useCachedList} from '../../../hooks/useCachedList';
import {useCachedQuery} from '../../../hooks/useCachedQuery';
import {CatalogueFilterChip} from './CatalogueFilterChip';

interface BrandModelFilterChipsProps {
  vehicleType: Schemas['VehicleType'];
  brandId: string | undefined;
  modelId: string | undefined;
  onChange: (change: ListingFilters) => void;
}

/** The model chip appears once a brand is chosen. Options load on first use. */
export function BrandModelFilterChips({
  vehicleType,
  brandId,
  modelId,
  onChange,
}: BrandModelFilterChipsProps) {
  const {t} = useTranslation();
  const [hasOpenedBrands, setHasOpenedBrands] = useState(false);
  const [hasOpenedModels, setHasOpenedModels] = useState(false);
  const brands = useCachedQuery(
    catalogueApi.endpoints.listBrands,
    vehicleType,
    {skip: !brandId && !hasOpenedBrands},
  );
  const models = useCachedList(
    catalogueApi.endpoints.listModels,
    {brandId: brandId ? [brandId] : [], status: ['launched', 'discontinued']},
    {skip: !brandId || (!modelId && !hasOpenedModels)},
  );

  // The sheet offers every model of the brand, however many pages that takes.
  useEffect(() => {
    if (!models.error) {
      models.fetchNextPage();
    }
  }, [models]);

  return (
    <>
      <CatalogueFilterChip
        label={t('research.brand')}
        query={brands}
        errorTitle={t('research.brandsErrorTitle')}
        selectedId={brandId}
        onChange={id => onChange({brandId: id, modelId: undefined})}
        onOpen={() => setHasOpenedBrands(true)}
      />
      {brandId ? (
        <CatalogueFilterChip
          label={t('listings.filters.model')}
          query={models}
          errorTitle={t('listings.filters.modelsErrorTitle')}
          selectedId={modelId}
          onChange={id => onChange({modelId: id})}
          onOpen={() => setHasOpenedModels(true)}
        />
      ) : null}
    </>
  );
}
