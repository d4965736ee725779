import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PickerField} from '../../components/PickerField';
import {TextLink} from '../../components/TextLink';
import {CityPickerSheet} from '../../features/cities/CityPickerSheet';
import {useCityName} from '../../hooks/useCityName';

interface ProfileCityFieldProps {
  cityId: string | null;
  onChange: (cityId: string | null) => void;
}

export function ProfileCityField({cityId, onChange}: ProfileCityFieldProps) {
  const {t} = useTranslation();
  const getCityName = useCityName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <PickerField
        label={t('account.profile.cityLabel')}
        value={cityId && getCityName(cityId)}
        onPress={() => setIsPickerOpen(true)}
      />
      {cityId ? (
        <View style={styles.removal}>
          <TextLink
            variant="label"
            label={t('account.profile.removeCity')}
            onPress={() => onChange(null)}
          />
        </View>
      ) : null}
      <CityPickerSheet
        isOpen={isPickerOpen}
        cityId={cityId}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  removal: {alignSelf: 'flex-end'},
});
