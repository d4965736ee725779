import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {useCityName} from '../../../hooks/useCityName';
import {CityPickerSheet} from '../../cities/CityPickerSheet';

interface CityFilterChipProps {
  cityId: string | undefined;
  onChange: (cityId: string | undefined) => void;
}

export function CityFilterChip({cityId, onChange}: CityFilterChipProps) {
  const {t} = useTranslation();
  const getCityName = useCityName();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasDropdownArrow
        label={cityId ? getCityName(cityId) : t('listings.filters.allCities')}
        isSelected={cityId !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <CityPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        cityId={cityId}
        onChange={onChange}
      />
    </>
  );
}
