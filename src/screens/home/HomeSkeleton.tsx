import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {radii, spacing} from '../../theme/metrics';
import {HomeShortcuts} from './HomeShortcuts';

export function HomeSkeleton() {
  const {t} = useTranslation();
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.block}>
        <Skeleton height={270} borderRadius={radii.card} />
      </View>
      <HomeShortcuts />
      <View style={styles.block}>
        <Skeleton width={120} height={24} />
        <View style={styles.tiles}>
          {Array.from({length: 8}, (_value, index) => (
            <Skeleton
              key={index}
              width={160}
              height={170}
              borderRadius={radii.card}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
  tiles: {flexDirection: 'row', gap: spacing.sm},
});
