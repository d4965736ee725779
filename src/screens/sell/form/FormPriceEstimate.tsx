import {skipToken} from '@reduxjs/toolkit/query';
import {useFormContext, useWatch} from 'react-hook-form';
import {priceEstimatesApi} from '../../../api/priceEstimatesApi';
import {getIndiaDateTime} from '../../../domain/indiaCalendar';
import type {ListingFormValues} from '../../../domain/listingForm/ListingFormValues';
import {parsePriceEstimateQuery} from '../../../domain/listingForm/parsePriceEstimateQuery';
import {parseInteger} from '../../../domain/parseInteger';
import {PriceEstimateCard} from '../../../features/priceEstimate/PriceEstimateCard';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';

/** Advice only: without an estimate, or when the request fails, it shows nothing. */
export function FormPriceEstimate() {
  const {control} = useFormContext<ListingFormValues>();
  const values = useWatch({
    control,
    compute: (formValues: ListingFormValues) => formValues,
  });
  const kmDriven = useDebouncedValue(values.kmDriven);
  const query = parsePriceEstimateQuery(
    {...values, kmDriven},
    getIndiaDateTime(Date.now()).year,
  );
  const {currentData} = priceEstimatesApi.endpoints.getPriceEstimate.useQuery(
    query ?? skipToken,
    {refetchOnReconnect: true},
  );
  if (!currentData?.priceEstimate) {
    return null;
  }
  return (
    <PriceEstimateCard
      estimate={currentData.priceEstimate}
      vehicleType={values.vehicleType}
      price={parseInteger(values.price)}
    />
  );
}
