import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {radii, spacing} from '../../theme/metrics';
import {HomeShortcuts} from './HomeShortcuts';

const FEATURED_HEIGHT = 270;

export function HomeSkeleton() {
  const {t} = useTranslation();
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.featured}>
        {[0, 1, 2].map(index => (
          <Skeleton
            key={index}
            height={FEATURED_HEIGHT}
            borderRadius={radii.card}
            style={styles.featuredCard}
          />
        ))}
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
  // Cards that do not fit wrap to a second row, which is clipped.
  featured: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    height: FEATURED_HEIGHT,
    marginHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
  featuredCard: {flexGrow: 1, flexBasis: 260},
  block: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
  tiles: {flexDirection: 'row', gap: spacing.sm},
});
