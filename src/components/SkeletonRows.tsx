import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PHOTO_ASPECT_RATIO, spacing} from '../theme/metrics';
import {Card} from './Card';
import {Skeleton} from './Skeleton';

interface SkeletonRowsProps {
  rowCount?: number;
  /** Where each row's photo sits. */
  photoPosition?: 'left' | 'top' | 'none';
}

/** The loading state of a list of cards. It supplies its own gutter. */
export function SkeletonRows({
  rowCount = 6,
  photoPosition = 'left',
}: SkeletonRowsProps) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <Card
          key={rowIndex}
          padding={spacing.sm}
          style={[
            styles.card,
            photoPosition === 'left' && styles.horizontalCard,
          ]}>
          {photoPosition !== 'none' && (
            <Skeleton
              width={photoPosition === 'left' ? '42%' : '100%'}
              aspectRatio={PHOTO_ASPECT_RATIO}
              style={photoPosition === 'left' && styles.thumbnail}
            />
          )}
          <View style={styles.lines}>
            <Skeleton width="40%" height={10} />
            <Skeleton width="65%" height={14} />
            <Skeleton width="90%" height={14} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    overflow: 'hidden',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  card: {gap: 12},
  horizontalCard: {flexDirection: 'row', alignItems: 'center'},
  thumbnail: {maxWidth: 150},
  lines: {flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.xs},
});
