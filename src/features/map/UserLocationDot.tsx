import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {mapColors} from '../../theme/mapColors';
import {radii} from '../../theme/metrics';

export function UserLocationDot() {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.userLocation')}
      style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 12,
    borderRadius: radii.pill,
    backgroundColor: mapColors.userLocationHalo,
    pointerEvents: 'none',
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surfaceLight,
    backgroundColor: mapColors.userLocation,
  },
});
