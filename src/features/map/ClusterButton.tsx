import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../theme/colors';
import {mapColors} from '../../theme/mapColors';
import {radii} from '../../theme/metrics';

interface ClusterButtonProps {
  pinCount: number;
  onPress(): void;
}

export function ClusterButton({pinCount, onPress}: ClusterButtonProps) {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('map.cluster', {count: pinCount})}
      onPress={onPress}
      style={styles.halo}>
      <View style={styles.disc}>
        <AppText weight="semiBold" color="textOnLight" allowFontScaling={false}>
          {pinCount}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: mapColors.clusterHalo,
  },
  disc: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
});
