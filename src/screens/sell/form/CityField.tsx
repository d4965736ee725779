import {useState} from 'react';
import {PickerField} from '../../../components/PickerField';
import {CityPickerSheet} from '../../../features/cities/CityPickerSheet';
import {useCityName} from '../../../hooks/useCityName';
import {useListingField} from './useListingField';

export function CityField() {
  const getCityName = useCityName();
  const {label, value: cityId, error, onChange} = useListingField('city');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        error={error}
        value={cityId && getCityName(cityId)}
        onPress={() => setIsSheetOpen(true)}
      />
      <CityPickerSheet
        isOpen={isSheetOpen}
        cityId={cityId}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
