import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/apiTypes';
import {catalogueApi} from '../../../api/catalogueApi';
import {dealersApi} from '../../../api/dealersApi';
import {VariantField} from '../../../features/models/VariantField';
import {useCachedQuery} from '../../../hooks/useCachedQuery';
import type {BookingFormValues} from './BookingFormValues';
import {DealerField} from './DealerField';
import {ModelField} from './ModelField';

interface VehicleAndDealerFieldsProps {
  /** While this dealer stays chosen, only the models that it sells are offered. */
  prefilledDealerId: string | undefined;
}

/** The three choices that depend on each other: a dealer must sell the model's brand. */
export function VehicleAndDealerFields({
  prefilledDealerId,
}: VehicleAndDealerFieldsProps) {
  const {t} = useTranslation();
  const [modelId, dealerId] = useWatch<
    BookingFormValues,
    ['modelId', 'dealerId']
  >({name: ['modelId', 'dealerId']});
  const modelQuery = useCachedQuery(
    catalogueApi.endpoints.getModel,
    modelId ?? '',
    {skip: !modelId},
  );
  const dealerQuery = useCachedQuery(
    dealersApi.endpoints.getDealer,
    dealerId ?? '',
    {skip: !dealerId},
  );
  const model = modelQuery.data;
  const dealer = dealerQuery.data;
  const modelConflict =
    model && model.status !== 'launched'
      ? t('errors.codes.MODEL_NOT_LAUNCHED')
      : undefined;
  const dealerConflict =
    model && dealer && !dealer.brandIds.includes(model.brandId)
      ? t('bookings.errors.dealerBrand', {brandName: model.brandName})
      : undefined;

  const modelControl = useController<BookingFormValues, 'modelId'>({
    name: 'modelId',
    rules: {required: t('bookings.errors.model')},
  });
  const variantControl = useController<BookingFormValues, 'variantId'>({
    name: 'variantId',
    rules: {required: t('bookings.errors.variant')},
  });
  const dealerControl = useController<BookingFormValues, 'dealerId'>({
    name: 'dealerId',
    rules: {required: t('bookings.errors.dealer')},
  });

  function selectModel({id, brandId}: Schemas['ModelSummary']): void {
    if (id === modelId) {
      return;
    }
    modelControl.field.onChange(id);
    variantControl.field.onChange(null);
    if (dealer && !dealer.brandIds.includes(brandId)) {
      dealerControl.field.onChange(null);
    }
  }

  return (
    <>
      <ModelField
        query={modelQuery}
        requiredDealer={dealerId === prefilledDealerId ? dealer : undefined}
        error={modelConflict ?? modelControl.fieldState.error?.message}
        onChange={selectModel}
      />
      <VariantField
        variants={model?.variants ?? []}
        variantId={variantControl.field.value ?? undefined}
        error={variantControl.fieldState.error?.message}
        onChange={variantControl.field.onChange}
      />
      <DealerField
        query={dealerQuery}
        brandId={model?.brandId}
        error={dealerConflict ?? dealerControl.fieldState.error?.message}
        onChange={dealerControl.field.onChange}
      />
    </>
  );
}
