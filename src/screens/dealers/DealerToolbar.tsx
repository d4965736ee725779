import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useCityName} from '../../hooks/useCityName';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';
import type {SearchArea} from './useSearchArea';

interface DealerToolbarProps {
  area: SearchArea;
  isListShown: boolean;
  /** Omitted where the list and the map show together. */
  onToggleList?: () => void;
}

export function DealerToolbar({
  area: {city, userLocation, isLocating, openCityPicker},
  isListShown,
  onToggleList,
}: DealerToolbarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getCityName = useCityName();
  const areaName = city
    ? getCityName(city.id)
    : userLocation && t('dealers.nearYou');

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        variant="overlay"
        onPress={navigation.goBack}
      />
      <Touchable
        aria-label={
          areaName
            ? t('dealers.changeCity', {area: areaName})
            : t('dealers.chooseCity')
        }
        onPress={openCityPicker}
        style={styles.areaButton}>
        {isLocating ? (
          <ActivityIndicator color={colors.background} />
        ) : (
          <Icon
            name={!city && userLocation ? 'near-me' : 'location-on'}
            size={20}
            color="background"
          />
        )}
        <AppText
          variant="input"
          color="textOnLight"
          numberOfLines={1}
          style={styles.areaName}>
          {areaName ?? t('dealers.chooseCity')}
        </AppText>
        <Icon name="expand-more" size={20} color="background" />
      </Touchable>
      {onToggleList && (
        <IconButton
          icon={isListShown ? 'map' : 'format-list-bulleted'}
          label={t(isListShown ? 'dealers.showMap' : 'dealers.showList')}
          variant="light"
          onPress={onToggleList}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  areaButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.input,
    paddingHorizontal: 12,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceLight,
  },
  areaName: {flex: 1},
});
