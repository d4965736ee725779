import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/apiTypes';
import {CityPickerSheet} from '../../../features/cities/CityPickerSheet';
import type {QueryState} from '../../../hooks/QueryState';
import {citySelected} from '../../../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../../store/storeHooks';
import {DealerPickerSheet} from './DealerPickerSheet';
import {RecordPickerField} from './RecordPickerField';

interface DealerFieldProps {
  query: QueryState<Schemas['Dealer']>;
  /** Undefined until a model is chosen. */
  brandId: string | undefined;
  error: string | undefined;
  onChange: (dealerId: string) => void;
}

export function DealerField({
  query,
  brandId,
  error,
  onChange,
}: DealerFieldProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const cityId = useAppSelector(state => state.preferences.cityId);
  const [isOpen, setIsOpen] = useState(false);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const dealer = query.data;

  function openPicker(): void {
    setIsOpen(true);
    setIsChoosingCity(!cityId);
  }

  return (
    <>
      <RecordPickerField
        query={query}
        label={t('bookings.form.dealer')}
        value={dealer?.name}
        placeholder={brandId ? undefined : t('bookings.form.modelFirst')}
        hint={dealer?.addressText}
        error={error}
        isDisabled={!brandId}
        onPress={openPicker}
      />
      {isOpen && brandId && cityId && !isChoosingCity && (
        <DealerPickerSheet
          brandId={brandId}
          rememberedCityId={cityId}
          dealerId={dealer?.id}
          onSelect={dealerId => {
            setIsOpen(false);
            onChange(dealerId);
          }}
          onChangeCity={() => setIsChoosingCity(true)}
          onClose={() => setIsOpen(false)}
        />
      )}
      <CityPickerSheet
        isOpen={isChoosingCity}
        cityId={cityId}
        message={t('bookings.form.cityMessage')}
        onChange={chosenCityId => dispatch(citySelected(chosenCityId))}
        onClose={() => setIsChoosingCity(false)}
      />
    </>
  );
}
