import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {PHOTO_ASPECT_RATIO, radii, sizes, spacing} from '../../theme/metrics';

export function ModelSkeleton() {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}>
      <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} borderRadius={radii.card} />
      <Skeleton width="30%" height={14} />
      <Skeleton width="50%" height={24} />
      <Skeleton width="65%" height={20} />
      <View style={styles.row}>
        {[0, 1, 2].map(index => (
          <Skeleton
            key={index}
            height={85}
            borderRadius={radii.card}
            style={styles.tile}
          />
        ))}
      </View>
      <Skeleton height={90} borderRadius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {flex: 1},
});
