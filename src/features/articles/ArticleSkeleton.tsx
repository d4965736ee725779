import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {PHOTO_ASPECT_RATIO, radii, spacing} from '../../theme/metrics';

export function ArticleSkeleton() {
  const {t} = useTranslation();
  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={styles.page}>
      <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} borderRadius={radii.card} />
      <Skeleton height={22} />
      <Skeleton height={22} width="70%" />
      <Skeleton height={12} width="40%" style={styles.byline} />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton height={14} width="85%" />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 760,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
  byline: {marginBottom: spacing.md},
});
