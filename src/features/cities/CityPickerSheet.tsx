import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MessageState} from '../../components/MessageState';
import {OptionRow} from '../../components/OptionRow';
import {Sheet} from '../../components/Sheet';
import {SheetSearchField} from '../../components/SheetSearchField';
import {getCityName, getStateName, searchCities} from '../../domain/cities';
import {useLanguage} from '../../hooks/useLanguage';

/** Smaller cities are reached by typing, which keeps the sheet quick to open. */
const MAX_ROW_COUNT = 30;

interface CityPickerSheetProps {
  isOpen: boolean;
  /** Also called after a choice. */
  onClose: () => void;
  cityId: string | null | undefined;
  onChange: (cityId: string) => void;
  /** Says why a city is needed. */
  message?: string;
}

export function CityPickerSheet(props: CityPickerSheetProps) {
  return props.isOpen ? <OpenCityPickerSheet {...props} /> : null;
}

function OpenCityPickerSheet({
  onClose,
  cityId,
  onChange,
  message,
}: CityPickerSheetProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const matches = searchCities(searchText);
  // The current city leads, so that keeping it takes one tap.
  const cities = [
    ...matches.filter(city => city.id === cityId),
    ...matches.filter(city => city.id !== cityId),
  ].slice(0, MAX_ROW_COUNT);

  return (
    <Sheet
      isOpen
      isFullHeight
      onClose={onClose}
      title={t('home.chooseCity')}
      header={
        <SheetSearchField
          placeholder={t('home.searchCity')}
          onChangeText={setSearchText}
        />
      }>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      <View role="radiogroup">
        {cities.map(city => (
          <OptionRow
            key={city.id}
            label={getCityName(city, language)}
            description={getStateName(city.stateCode, language)}
            isSelected={city.id === cityId}
            onPress={() => {
              onChange(city.id);
              onClose();
            }}
          />
        ))}
      </View>
      {cities.length === 0 && (
        <MessageState
          icon="search-off"
          title={t('search.noResults.title')}
          message={t('home.noCityMatches')}
        />
      )}
    </Sheet>
  );
}
