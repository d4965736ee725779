import {useRef} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {catalogueApi} from '../../../api/catalogueApi';
import {usedModelsApi} from '../../../api/usedModelsApi';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {SelectField} from '../../../components/SelectField';
import type {
  CatalogueChoice,
  ListingFormValues,
} from '../../../domain/listingForm/ListingFormValues';
import {LISTING_LIMITS} from '../../../domain/listingForm/parseListingForm';
import {useCachedQuery} from '../../../hooks/useCachedQuery';
import {CatalogueField} from './CatalogueField';
import {FieldRow} from './FieldRow';
import {useListingField} from './useListingField';

const VEHICLE_TYPES = ['car', 'bike'] as const;
const TRANSMISSIONS = ['manual', 'automatic'] as const;

/** Vehicle type, brand, model and variant. A new choice resets the ones that follow it. */
export function VehicleFields() {
  const {t} = useTranslation();
  const {setValue, clearErrors} = useFormContext<ListingFormValues>();
  const vehicleType = useListingField('vehicleType');
  const brand = useListingField('brand');
  const model = useListingField('model');
  const variant = useListingField('variant');
  const transmission = useListingField('transmission');
  const modelNameRef = useRef<TextInput>(null);
  const brandId = brand.value?.id ?? '';
  const modelId = model.value?.id ?? '';
  const {listBrands, getModel} = catalogueApi.endpoints;
  const {listUsedModels} = usedModelsApi.endpoints;
  const brands = useCachedQuery(listBrands, vehicleType.value);
  const models = useCachedQuery(listUsedModels, brandId, {skip: !brandId});
  const modelDetail = useCachedQuery(getModel, modelId, {skip: !modelId});
  const variants = modelDetail.data?.variants;

  function selectVehicleType(value: Schemas['VehicleType']): void {
    if (value !== vehicleType.value) {
      vehicleType.onChange(value);
      selectBrand(null);
    }
  }

  function selectBrand(choice: CatalogueChoice | null): void {
    setValue('brand', choice);
    clearErrors('brand');
    // An unlisted brand has no listed models.
    selectModel(choice && !choice.id ? {id: null, name: ''} : null);
  }

  function selectModel(choice: CatalogueChoice | null): void {
    setValue('model', choice);
    clearErrors('model');
    selectVariant(null);
  }

  function selectVariant(choice: CatalogueChoice | null): void {
    setValue('variant', choice);
    clearErrors('variant');
    const details = variants?.find(({id}) => id === choice?.id);
    if (details) {
      setValue('fuel', details.fuel);
      setValue('transmission', details.transmission);
      clearErrors(['fuel', 'transmission']);
    }
  }

  return (
    <>
      <SegmentedControl
        options={VEHICLE_TYPES.map(value => ({
          value,
          label: t(`vehicle.type.${value}`),
        }))}
        value={vehicleType.value}
        onChange={selectVehicleType}
      />
      <FieldRow>
        <CatalogueField
          field={brand}
          onSelect={selectBrand}
          query={brands}
          entries={brands.data}
          nameInput={{
            label: t('sell.brandName'),
            maxLength: LISTING_LIMITS.customBrandName.maxLength,
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => modelNameRef.current?.focus(),
          }}
        />
        <CatalogueField
          field={model}
          onSelect={selectModel}
          query={models}
          entries={models.data}
          isDisabled={!brandId}
          nameInput={{
            label: t('sell.modelName'),
            maxLength: LISTING_LIMITS.customModelName.maxLength,
            returnKeyType: 'done',
            ref: modelNameRef,
          }}
        />
      </FieldRow>
      <FieldRow>
        <CatalogueField
          field={variant}
          onSelect={selectVariant}
          query={modelDetail}
          entries={variants}
          isDisabled={!modelId}
        />
        <SelectField
          {...transmission}
          options={TRANSMISSIONS.map(value => ({
            value,
            label: t(`vehicle.transmission.${value}`),
          }))}
        />
      </FieldRow>
    </>
  );
}
