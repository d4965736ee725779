import {useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {ChoiceChips} from '../../../components/ChoiceChips';
import {TextField} from '../../../components/TextField';
import {FUELS} from '../../../domain/fuels';
import type {ListingFormValues} from '../../../domain/listingForm/ListingFormValues';
import {CityField} from './CityField';
import {FieldRow} from './FieldRow';
import {FormPriceEstimate} from './FormPriceEstimate';
import {PriceField} from './PriceField';
import {useListingField} from './useListingField';
import {useNumberField} from './useNumberField';
import {VehicleFields} from './VehicleFields';

const OWNER_COUNTS = [1, 2, 3, 4, 5] as const;

export function DetailsStep() {
  const {t} = useTranslation();
  const year = useNumberField('year');
  const kmDriven = useNumberField('kmDriven');
  const kmDrivenRef = useRef<TextInput>(null);
  const fuel = useListingField('fuel');
  const owners = useListingField('owners');
  const vehicleType = useWatch<ListingFormValues, 'vehicleType'>({
    name: 'vehicleType',
  });
  // A variant can have a fuel that is unusual for its vehicle type.
  const fuels = [...new Set(FUELS[vehicleType].concat(fuel.value ?? []))];

  return (
    <>
      <VehicleFields />
      <FieldRow>
        <TextField
          {...year}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => kmDrivenRef.current?.focus()}
          placeholder={t('sell.placeholders.year')}
        />
        <TextField
          {...kmDriven}
          ref={kmDrivenRef}
          placeholder={t('sell.placeholders.kmDriven')}
        />
      </FieldRow>
      <ChoiceChips
        {...fuel}
        options={fuels.map(value => ({
          value,
          label: t(`vehicle.fuel.${value}`),
        }))}
      />
      <ChoiceChips<number>
        {...owners}
        options={OWNER_COUNTS.map(value => ({
          value,
          label: t(`vehicle.ownerOrdinal.${value}`),
        }))}
      />
      <FieldRow>
        <CityField />
        <PriceField />
      </FieldRow>
      <FormPriceEstimate />
    </>
  );
}
