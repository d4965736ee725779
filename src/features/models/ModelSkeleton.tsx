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
      <View style={styles.hero}>
        <View style={styles.photo}>
          <Skeleton
            aspectRatio={PHOTO_ASPECT_RATIO}
            borderRadius={radii.card}
          />
        </View>
        <View style={styles.summary}>
          <Skeleton width="30%" height={14} />
          <Skeleton width="50%" height={24} />
          <Skeleton width="65%" height={20} />
          <Skeleton height={sizes.button} borderRadius={radii.card} />
        </View>
      </View>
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
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    overflow: 'hidden',
  },
  // Like the content, the summary moves beside the photo where both fit.
  hero: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  photo: {flexGrow: 4, flexShrink: 1, flexBasis: 380},
  summary: {flexGrow: 3, flexBasis: 285, gap: spacing.md},
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {flex: 1},
});
